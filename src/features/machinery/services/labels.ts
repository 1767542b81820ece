import type { Schemas } from '../../../shared/api/types';
import { getLanguage } from '../../../shared/i18n/languages';
import { getItemLabel } from '../../lists';
import type { Machine } from './machine';

/** The machine's type in the reader's language. */
export function getMachineLabel({ machineType, machineTypeTranslations }: Machine): string {
  return getItemLabel({ name: machineType, translations: machineTypeTranslations }, getLanguage());
}

export function getChecklistLabel({
  label,
  translations,
}: Pick<Schemas['InspectionItemInput'], 'label' | 'translations'>): string {
  return getItemLabel({ name: label, translations }, getLanguage());
}
