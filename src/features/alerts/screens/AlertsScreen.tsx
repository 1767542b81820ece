import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Notice } from '../../../shared/components/Notice';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useUserServices } from '../../../shared/session/SessionContext';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { useAlertsViewModel, type AlertItem } from '../viewmodels/useAlertsViewModel';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation('alerts');
  const { cache } = useUserServices();
  const today = useToday();
  const model = useAlertsViewModel();

  function renderAlert(item: AlertItem): ReactElement {
    const { alert, presenter, isNew } = item;
    const { title, body } = presenter.describeAlert(alert, cache);
    return (
      <Card stripTone={isNew ? presenter.tone : undefined} onPress={() => model.openAlert(item)}>
        <RowContent
          title={title}
          subtitle={`${body}\n${formatDateTime(alert.createdAt, today)}`}
          leading={<IconBadge icon={presenter.icon} tone={presenter.tone} />}
          trailing={isNew && <Pill tone="info" label={t('new')} />}
        />
      </Card>
    );
  }

  return (
    <ListContainer
      title={t('title')}
      items={model.items}
      getKey={item => item.alert.id}
      renderItem={renderAlert}
      loadState={model.loadState}
      listHeader={
        model.areNotificationsDenied && (
          <Notice
            tone="warning"
            icon="bell-off"
            text={t('denied')}
            action={{ label: t('turnOn'), onPress: model.openAppSettings }}
          />
        )
      }
      emptyState={<StateMessage icon="bell" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
