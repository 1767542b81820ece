import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';

export function SignatureHistoryRow(): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  return (
    <Row
      title={t('historyTitle')}
      leading={<IconBadge icon="edit-3" />}
      onPress={() => navigation.navigate('SignatureHistory')}
    />
  );
}
