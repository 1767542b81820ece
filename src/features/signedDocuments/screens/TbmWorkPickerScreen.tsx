import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { RowGroup } from '../../../shared/components/Row';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { useDailyWorks, useDailyWorksLoadState } from '../../dailyWorks';
import { StartTbmRow } from '../components/StartTbmRow';
import { WorkTbmStatus } from '../components/StatusPill';

import { useOpenDraft } from '../viewmodels/useOpenDraft';

export function TbmWorkPickerScreen({
  navigation,
  route,
}: ScreenProps<'TbmWorkPicker'>): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'dailyWorks']);
  const { date } = route.params;

  const today = useToday();

  const opener = useOpenDraft(documentId => navigation.replace('SignedDocument', { documentId }));
  return (
    <ListContainer
      title={t('chooseWork')}
      subtitle={formatChosenDate(date, today)}
      items={useDailyWorks(date)}
      getKey={work => work.id}
      renderItem={work => (
        <RowGroup>
          <StartTbmRow
            work={work}
            opener={opener}
            trailing={<WorkTbmStatus dailyWorkId={work.id} />}
          />
        </RowGroup>
      )}
      loadState={useDailyWorksLoadState(date)}
      emptyState={
        <StateMessage
          icon="layers"
          title={t(date === today ? 'dailyWorks:emptyTitle' : 'dailyWorks:emptyPastTitle')}
          message={t('noWorkMessage')}
        >
          {date === today && (
            <Button
              label={t('dailyWorks:add')}
              icon="plus"
              onPress={() => navigation.navigate('DailyWorkForm')}
            />
          )}
        </StateMessage>
      }
    />
  );
}
