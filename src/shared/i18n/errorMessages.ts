import i18next from 'i18next';
import { ApiError, getErrorCode, type ErrorCode } from '../api/ApiError';
import { getLanguage } from './languages';

/** Looks `code` up under `errors` in every namespace; the feature that owns it translates it. */
export function translateErrorCode(code: ErrorCode): string {
  const namespaces = Object.values(i18next.getDataByLanguage(getLanguage()) ?? {}) as {
    errors?: Record<string, string>;
  }[];
  return (
    namespaces.map(({ errors }) => errors?.[code]).find(Boolean) ?? i18next.t('errors.unexpected')
  );
}

export function translateError(error: unknown): string {
  const retryAfterSeconds =
    error instanceof ApiError ? error.problem?.retryAfterSeconds : undefined;
  if (retryAfterSeconds === undefined) {
    return translateErrorCode(getErrorCode(error));
  }
  return retryAfterSeconds < 60
    ? i18next.t('retryAfterSeconds', { seconds: retryAfterSeconds })
    : i18next.t('retryAfterMinutes', { minutes: Math.ceil(retryAfterSeconds / 60) });
}
