import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';

export function NoCrewsNotice(): ReactNode {
  const { t } = useTranslation(['invites', 'common']);
  const navigation = useStackNavigation();
  return (
    <Notice
      tone="info"
      icon="users"
      text={t('noCrews')}
      action={{
        label: t('common:add'),
        onPress: () => navigation.navigate('SiteList', { kind: 'crews' }),
      }}
    />
  );
}
