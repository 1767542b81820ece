import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../shared/components/containers/MissingRecordScreen';

export function MissingMember(): ReactNode {
  const { t } = useTranslation('members');
  return (
    <MissingRecordScreen
      headerTitle={t('title')}
      icon="user-x"
      title={t('missingTitle')}
      message={t('missingMessage')}
    />
  );
}
