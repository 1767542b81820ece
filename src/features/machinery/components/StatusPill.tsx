import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import type { Tone } from '../../../shared/theme';
import type { InspectionStatus } from '../services/inspections';

export type MachineCardStatus = InspectionStatus | 'draft';

export const STATUS_STYLES: Record<MachineCardStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit-3' },
  passed: { tone: 'success', icon: 'check' },
  doNotUse: { tone: 'danger', icon: 'slash' },
  cleared: { tone: 'neutral', icon: 'rotate-ccw' },
};

export function StatusPill({ status }: { status: MachineCardStatus }): ReactNode {
  const { t } = useTranslation('machinery');
  return <Pill label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}
