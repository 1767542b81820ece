import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { usePhoneCall } from '../../calls';
import type { Inspection } from '../services/inspections';
import { useStartReinspection } from '../viewmodels/useStartReinspection';

export function ReinspectButton({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation('machinery');
  const startReinspection = useStartReinspection();
  return (
    <Button
      label={t('reinspect')}
      icon="rotate-ccw"
      onPress={() => startReinspection(inspection)}
    />
  );
}

export function CallInspectorButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation('machinery');
  const callPhone = usePhoneCall();
  return (
    <Button
      label={t('callInspector', { name: getDisplayName(name) })}
      icon="phone"
      onPress={() => callPhone(phone)}
    />
  );
}
