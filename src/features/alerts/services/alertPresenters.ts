import type { AlertPresenter, Feature } from '../../../shared/feature/feature';

/** Undefined for a kind that a newer server sends; such an alert is not shown. */
export function findAlertPresenter(features: Feature[], kind: string): AlertPresenter | undefined {
  return features.map(feature => feature.alerts?.[kind]).find(Boolean);
}
