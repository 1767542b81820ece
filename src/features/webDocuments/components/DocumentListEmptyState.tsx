import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useAction } from '../../../shared/utils/useAction';
import type { WebDocumentsViewModel } from '../viewmodels/useWebDocumentsViewModel';

export function DocumentListEmptyState({ model }: { model: WebDocumentsViewModel }): ReactNode {
  const { t } = useTranslation('webDocuments');
  const { searchText, kind, date } = model.filter;
  const reload = useAction(model.loadState.reload);
  if (model.hasDocuments && (searchText.trim() || kind)) {
    return <NoMatchesMessage />;
  }
  if (date) {
    return (
      <StateMessage icon="calendar" title={t('noneOnDateTitle')} message={t('noneOnDateMessage')} />
    );
  }
  return (
    <StateMessage icon="file-text" title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button
        label={t('checkAgain')}
        icon="refresh-cw"
        onPress={reload.run}
        isBusy={reload.isRunning}
      />
    </StateMessage>
  );
}
