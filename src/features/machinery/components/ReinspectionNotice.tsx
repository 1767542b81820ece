import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import type { Inspection } from '../services/inspections';

export function ReinspectionNotice({ failure }: { failure: Inspection }): ReactNode {
  const { t } = useTranslation('machinery');
  const date = formatChosenDate(failure.date, useToday());
  return <Notice tone="info" icon="rotate-ccw" text={t('willReinspect', { date })} />;
}
