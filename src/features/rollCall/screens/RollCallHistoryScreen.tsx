import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { RollCallCard } from '../components/RollCallCard';
import { StartDialog } from '../components/StartDialog';
import { findOpenRollCall, type RollCallKind } from '../services/rollCalls';
import { useRollCalls } from '../viewmodels/useRollCalls';

export function RollCallHistoryScreen({ navigation }: ScreenProps<'RollCallHistory'>): ReactNode {
  const { t } = useTranslation('rollCall');
  const rollCalls = useRollCalls();
  const loadState = useFeedState();
  const [dialogKind, setDialogKind] = useState<RollCallKind>();
  const openRollCall = findOpenRollCall(rollCalls);

  function openBoard(rollCallId: string): void {
    navigation.navigate('RollCallBoard', { rollCallId });
  }

  const footer = openRollCall ? (
    <Button label={t('history.open')} onPress={() => openBoard(openRollCall.id)} />
  ) : (
    <ButtonRow
      secondary={
        <Button
          label={t('start.drill.button')}
          variant="secondary"
          onPress={() => setDialogKind('drill')}
        />
      }
    >
      <Button
        label={t('start.real.button')}
        icon="log-out"
        variant="danger"
        onPress={() => setDialogKind('real')}
      />
    </ButtonRow>
  );

  return (
    <>
      <ListContainer
        title={t('title')}
        footer={footer}
        items={rollCalls}
        getKey={rollCall => rollCall.id}
        renderItem={rollCall => (
          <RollCallCard rollCall={rollCall} onPress={() => openBoard(rollCall.id)} />
        )}
        loadState={loadState}
        emptyState={
          <StateMessage
            icon="log-out"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
      {dialogKind && (
        <StartDialog
          kind={dialogKind}
          onStarted={openBoard}
          onClose={() => setDialogKind(undefined)}
        />
      )}
    </>
  );
}
