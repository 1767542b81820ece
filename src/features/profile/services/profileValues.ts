import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { RecordOf } from '../../../shared/api/types';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateChoice, validateText } from '../../../shared/forms/validation';
import type { ListEntry } from '../../lists';

type Profile = Pick<RecordOf<'member'>, 'name' | 'upperJob' | 'lowerJob' | 'crew'>;

/** The empty string is no choice. Jobs and crews are the Korean names of list entries. */
export type ProfileValues = Record<keyof Profile, string>;

export function toProfileValues(profile?: Profile): ProfileValues {
  return {
    name: profile?.name ?? '',
    upperJob: profile?.upperJob ?? '',
    lowerJob: profile?.lowerJob ?? '',
    crew: profile?.crew ?? '',
  };
}

export function toProfileInput({ name, upperJob, lowerJob, crew }: ProfileValues): Profile {
  return { name, upperJob: upperJob || null, lowerJob: lowerJob || null, crew: crew || null };
}

export function validateName({ name }: ProfileValues): FormErrors {
  return { name: validateText(name, inputLimits.ProfileInput.name) };
}

/** A level is required only where the site's list offers a choice. */
export function validateJobs(values: ProfileValues, jobs: readonly ListEntry[]): FormErrors {
  const hasLowerJobs = jobs.some(job => job.name === values.upperJob && job.children.length > 0);
  return {
    upperJob: jobs.length > 0 ? validateChoice(values.upperJob) : undefined,
    lowerJob: hasLowerJobs ? validateChoice(values.lowerJob) : undefined,
  };
}
