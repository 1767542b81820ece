import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import { formatPhone } from '../../../shared/utils/text';

/** Returns a function that opens the dialler, or shows the number on a device that has none. */
export function usePhoneCall(): (phone: string) => void {
  const { t } = useTranslation('calls');
  const { launcher } = useDevice();
  const showToast = useToast();
  return useCallback(
    phone => {
      launcher
        .openUrl(`tel:${phone}`)
        .catch(() => showToast(t('callFailed', { number: formatPhone(phone) }), 'error'));
    },
    [launcher, showToast, t],
  );
}
