import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { Notice } from '../../../shared/components/Notice';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useAction } from '../../../shared/utils/useAction';
import { QueueItemCard } from '../components/QueueItemCard';
import { useQueueViewModel } from '../viewmodels/useQueueViewModel';

export function QueueScreen(): ReactNode {
  const { t } = useTranslation(['queue', 'common']);
  const model = useQueueViewModel();
  const retry = useAction(model.retryNow);
  const { dismissedId } = model;
  return (
    <>
      <ListContainer
        title={t('common:pendingSync')}
        subtitle={t('subtitle')}
        hasSyncBanner={false}
        items={model.items}
        getKey={item => item.write.id}
        renderItem={item => (
          <QueueItemCard
            item={item}
            onCorrect={model.openCorrection}
            onResend={() => model.resendWrite(item.write.id)}
            onDismiss={() => model.setDismissedId(item.write.id)}
          />
        )}
        loadState={{ isLoaded: true, reload: model.retryNow }}
        emptyState={
          <StateMessage
            icon="check-circle"
            tone="success"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        footer={
          model.hasPendingWrites && (
            <>
              {model.isDisconnected && (
                <Notice tone="neutral" icon="wifi-off" text={t('disconnected')} />
              )}
              <Button
                label={t('sendNow')}
                icon="refresh-cw"
                onPress={retry.run}
                isBusy={retry.isRunning}
              />
            </>
          )
        }
      />
      {dismissedId && (
        <DeleteDialog
          title={t('dismissTitle')}
          message={t('dismissMessage')}
          onConfirm={() => model.dismissWrite(dismissedId)}
          onClose={() => model.setDismissedId(undefined)}
        />
      )}
    </>
  );
}
