import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { Banner } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { joinDetails } from '../../../shared/utils/text';
import { findOpenRollCall, KIND_TONES, type RollCall } from '../services/rollCalls';
import { countGroups } from '../services/roster';
import { useRollCalls, useRoster } from '../viewmodels/useRollCalls';
import { getProgress } from './BoardSummary';

function OpenRollCallBanner({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCall');
  const navigation = useStackNavigation();
  const counts = countGroups(useRoster(rollCall));
  return (
    <Banner
      tone={KIND_TONES[rollCall.kind]}
      icon="log-out"
      title={joinDetails(t(`kind.${rollCall.kind}`), t('inProgress'))}
      message={joinDetails(
        t('board.progress', getProgress(counts)),
        counts.needsHelp > 0 && `${t('group.needsHelp')} ${counts.needsHelp}`,
      )}
      onPress={() => navigation.navigate('RollCallBoard', { rollCallId: rollCall.id })}
    />
  );
}

export function AdminBanner(): ReactNode {
  const rollCall = findOpenRollCall(useRollCalls());
  return rollCall && <OpenRollCallBanner rollCall={rollCall} />;
}

export function AdminTile(): ReactNode {
  const { t } = useTranslation('rollCall');
  const navigation = useStackNavigation();
  return (
    <CountTile
      icon="log-out"
      count={useRollCalls().length}
      label={t('title')}
      onPress={() => navigation.navigate('RollCallHistory')}
    />
  );
}
