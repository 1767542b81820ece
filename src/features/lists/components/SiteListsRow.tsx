import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';

export function SiteListsRow(): ReactNode {
  const { t } = useTranslation('lists');
  const navigation = useStackNavigation();
  const { role } = useSite();
  return (
    role === 'admin' && (
      <Row
        title={t('title')}
        subtitle={t('summary')}
        leading={<IconBadge icon="list" />}
        onPress={() => navigation.navigate('SiteLists')}
      />
    )
  );
}
