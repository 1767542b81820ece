import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components/Pill';
import type { FindingStatus } from '../services/findingItems';

export const STATUS_APPEARANCE = {
  open: { tone: 'warning', icon: 'alert-triangle' },
  resolved: { tone: 'success', icon: 'check' },
} as const;

export function StatusPill({ status }: { status: FindingStatus }): ReactNode {
  const { t } = useTranslation('findings');
  return <Pill {...STATUS_APPEARANCE[status]} label={t(`statuses.${status}`)} />;
}
