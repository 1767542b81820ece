import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';

export function AlertsButton(): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useStackNavigation();
  const unreadCount = useRecords('alert').filter(alert => !alert.readAt).length;
  return (
    <HeaderButton
      icon="bell"
      label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
