import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { RecordOf, Schemas } from '../../../shared/api/types';
import type { SelectOption } from '../../../shared/forms/SelectField';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateChoice, validateText } from '../../../shared/forms/validation';
import type { DailyWork } from './works';

/** `version` is the one that an edit is based on. */
export type WorkFormValues = Required<Schemas['UpdateDailyWorkInput']>;

export function createWorkFormValues(work?: DailyWork): WorkFormValues {
  return {
    workType: work?.workType ?? '',
    detailType: work?.detailType ?? '',
    location: work?.location ?? '',
    workPlanId: work?.workPlanId ?? '',
    version: work?.version ?? 0,
  };
}

export function validateWorkForm(values: WorkFormValues): FormErrors {
  return {
    workType: validateChoice(values.workType),
    detailType: validateChoice(values.detailType),
    workPlanId: validateChoice(values.workPlanId),
    location: validateText(values.location, inputLimits.CreateDailyWorkInput.location),
  };
}

/** The work's own plan stays on offer after it expires or is deleted on the web. */
export function getPlanOptions(plans: RecordOf<'webDocument'>[], work?: DailyWork): SelectOption[] {
  const options = plans.map(plan => ({ value: plan.id, label: plan.title }));
  return work && !plans.some(plan => plan.id === work.workPlanId)
    ? [{ value: work.workPlanId, label: work.workPlanTitle }, ...options]
    : options;
}
