import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useAction } from '../../../shared/utils/useAction';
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
  const { launcher } = useDevice();
  const call = useAction(() => launcher.openUrl(`tel:${phone}`));
  return (
    <>
      {call.errorMessage && <Notice tone="danger" icon="alert-circle" text={call.errorMessage} />}
      <Button label={t('callInspector', { name })} icon="phone" onPress={call.run} />
    </>
  );
}
