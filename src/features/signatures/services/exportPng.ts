import type Svg from 'react-native-svg';
import { SECOND_MS } from '../../../shared/utils/siteTime';

/** `toDataURL` has no error callback, and never calls back for a view that is not mounted. */
const EXPORT_TIMEOUT_MS = 5 * SECOND_MS;

/** Resolves to the drawing as a base64 PNG. */
export function exportPng(svg: Pick<Svg, 'toDataURL'>): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`toDataURL did not call back within ${EXPORT_TIMEOUT_MS} ms`)),
      EXPORT_TIMEOUT_MS,
    );
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      // iOS calls back with no argument when it cannot encode the image.
      if (base64) {
        resolve(base64);
      } else {
        reject(new Error('toDataURL called back with no data'));
      }
    });
  });
}
