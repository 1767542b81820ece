import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../shared/components/containers/MissingRecordScreen';

export function MissingRollCall(): ReactNode {
  const { t } = useTranslation(['rollCall', 'common']);
  return (
    <MissingRecordScreen
      headerTitle={t('title')}
      icon="log-out"
      title={t('missingTitle')}
      message={t('common:errors.not_found')}
    />
  );
}
