import { Dimensions } from 'react-native';

/** A browser has no font size setting, so the screenshot tests store the scale to report. */
export function applyFontScale(): void {
  Dimensions.get('window').fontScale = Number(sessionStorage.getItem('fontScale') ?? 1);
}
