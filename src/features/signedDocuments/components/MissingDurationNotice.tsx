import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';

export function MissingDurationNotice(): ReactNode {
  const { t } = useTranslation('signedDocuments');
  return <Notice tone="neutral" icon="clock" text={t('noDuration')} />;
}
