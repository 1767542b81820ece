import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

/** Marks the card of a record that is still in the queue. */
export function SyncStatusStrip({ isRefused }: { isRefused: boolean }): ReactNode {
  const { t } = useTranslation();
  return isRefused ? (
    <Pill isStrip tone="danger" icon="alert-circle" label={t('notAccepted')} />
  ) : (
    <Pill isStrip tone="warning" icon="cloud-off" label={t('pendingSync')} />
  );
}
