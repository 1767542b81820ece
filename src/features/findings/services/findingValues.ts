import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { LocalFile } from '../../../shared/device/files';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { validatePhotos } from '../../files';
import type { FindingStatus } from './findingItems';

/** The draft of a finding with no prefill. */
export const NEW_FINDING_DRAFT = 'finding';

export interface FindingValues {
  hazard: string;
  location: string;
  measure: string;
  status: FindingStatus;
  photos: LocalFile[];
}

export function validateFinding({
  hazard,
  location,
  measure,
  status,
  photos,
}: FindingValues): FormErrors {
  const limits = inputLimits.CreateFindingInput;
  return {
    hazard: validateText(hazard, limits.hazard),
    location: validateText(location, limits.location),
    photos: validatePhotos(photos),
    measure: validateText(measure, { ...limits.measure, min: status === 'resolved' ? 1 : 0 }),
  };
}
