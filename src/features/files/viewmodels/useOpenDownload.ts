import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import { translateError } from '../../../shared/i18n/errorMessages';
import { useAction, type Action } from '../../../shared/utils/useAction';

/** Requests a short-lived link and opens it in the phone's viewer. A failure shows as a toast. */
export function useOpenDownload<Args extends unknown[] = []>(
  requestLink: (...args: Args) => Promise<{ path: string }>,
): Pick<Action<Args>, 'run' | 'isRunning'> {
  const { launcher, apiBaseUrl } = useDevice();
  const showToast = useToast();
  return useAction(async (...args: Args) => {
    try {
      const { path } = await requestLink(...args);
      await launcher.openUrl(`${apiBaseUrl}${path}`);
    } catch (error) {
      showToast(translateError(error), 'error');
    }
  });
}
