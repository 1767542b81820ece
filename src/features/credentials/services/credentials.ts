import i18next from 'i18next';
import type { ApiClient } from '../../../shared/api/apiClient';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { RecordOf } from '../../../shared/api/types';
import type { LocalFile } from '../../../shared/device/files';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';

export type CredentialKind = 'certificate' | 'license';

export interface CredentialValues {
  /** Null keeps the saved file. */
  newFile: LocalFile | null;
  licenseNo: string;
  licenseExpiry: string;
}

/** The server's range of dates. */
const MIN_EXPIRY = '2000-01-01';
const MAX_EXPIRY = '2199-12-31';

export function getSavedFileId(
  member: RecordOf<'member'> | undefined,
  kind: CredentialKind,
): string | null {
  return (kind === 'license' ? member?.licenseFileId : member?.eduCertFileId) ?? null;
}

function validateExpiry(date: string): string | undefined {
  if (!date) {
    return i18next.t('credentials:expiryRequired');
  }
  return date < MIN_EXPIRY || date > MAX_EXPIRY
    ? i18next.t('credentials:expiryOutOfRange')
    : undefined;
}

export function validateCredential(
  kind: CredentialKind,
  values: CredentialValues,
  savedFileId: string | null,
): FormErrors {
  return {
    file: values.newFile || savedFileId ? undefined : i18next.t('credentials:documentRequired'),
    ...(kind === 'license' && {
      licenseNo: validateText(values.licenseNo, inputLimits.SaveLicenseInput.licenseNo),
      licenseExpiry: validateExpiry(values.licenseExpiry),
    }),
  };
}

export function saveCredential(
  api: ApiClient,
  kind: CredentialKind,
  file: { siteId: string; userId: string; fileId: string },
  { licenseNo, licenseExpiry }: CredentialValues,
): Promise<RecordOf<'member'>> {
  return kind === 'license'
    ? api.put('/credentials/license', { body: { ...file, licenseNo, licenseExpiry } })
    : api.put('/credentials/certificate', { body: file });
}
