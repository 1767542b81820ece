import i18next from 'i18next';
import type { ApiClient } from '../../../shared/api/apiClient';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateChoice } from '../../../shared/forms/validation';
import { createId } from '../../../shared/utils/ids';
import { formatTime, getSiteDate, getSiteInstant } from '../../../shared/utils/siteTime';
import {
  toHealthAnswer,
  toInjuryAnswer,
  validateDeclaration,
  type Declaration,
} from './declaration';
import { isShiftOpen } from './shifts';
import type { Attendance } from './types';

export type EntryMode = 'checkIn' | 'checkOut' | 'correction';

export interface EntryFields {
  /** `HH:mm` in the site's zone; the empty string is no value. */
  checkInTime: string;
  checkOutDate: string;
  checkOutTime: string;
  health: Declaration;
  injury: Declaration;
}

export interface EntryTarget {
  mode: EntryMode;
  siteId: string;
  userId: string;
  date: string;
  record?: Attendance;
  hasConsent: boolean;
}

/** True when the worker is present, so the time is now and they can be asked. */
function isCurrentEntry({ mode, date, record }: EntryTarget, now: Date): boolean {
  return mode === 'checkIn'
    ? date === getSiteDate(now)
    : mode === 'checkOut' && !!record && isShiftOpen(record, now);
}

export function isAnswerRequired(target: EntryTarget, now: Date): boolean {
  return target.hasConsent && isCurrentEntry(target, now);
}

/** The stored values. A time that nobody recorded starts empty, unless it is now. */
export function getInitialFields(target: EntryTarget, now: Date): EntryFields {
  const { mode, date, record } = target;
  const currentTime = isCurrentEntry(target, now) ? now : undefined;
  const checkInAt = record?.checkInCorrectedAt ?? currentTime;
  const checkOutAt = record?.checkOutCorrectedAt ?? (mode === 'checkOut' ? currentTime : undefined);
  return {
    checkInTime: checkInAt ? formatTime(checkInAt) : '',
    checkOutDate: checkOutAt ? getSiteDate(checkOutAt) : date,
    checkOutTime: checkOutAt ? formatTime(checkOutAt) : '',
    health: {
      isPositive: record?.healthStatus ? record.healthStatus === 'abnormal' : null,
      note: record?.healthNote ?? '',
      phraseKey: record?.healthPhraseKey ?? null,
      injuryPart: null,
    },
    injury: {
      isPositive: record?.injured ?? null,
      note: record?.injuryNote ?? '',
      phraseKey: record?.injuryPhraseKey ?? null,
      injuryPart: record?.injuryPart ?? null,
    },
  };
}

function validateTime(date: string, time: string, now: Date): string | undefined {
  if (time && getSiteInstant(date, time) > now) {
    return i18next.t('attendance:errors.attendance_time_in_future');
  }
  return validateChoice(time);
}

export function validateEntry(target: EntryTarget, fields: EntryFields, now: Date): FormErrors {
  const { mode, date } = target;
  const { checkInTime, checkOutDate, checkOutTime, health, injury } = fields;
  const errors: FormErrors = {};
  const isRequired = isAnswerRequired(target, now);
  if (mode !== 'checkOut') {
    errors.checkInTime = validateTime(date, checkInTime, now);
    errors.abnormalHealth = isRequired ? validateChoice(health.isPositive) : undefined;
    Object.assign(errors, validateDeclaration('abnormalHealth', health));
  }
  if (mode === 'checkOut' || checkOutTime) {
    const isBeforeCheckIn =
      !!checkOutTime && `${checkOutDate} ${checkOutTime}` < `${date} ${checkInTime}`;
    errors.checkOutTime = isBeforeCheckIn
      ? i18next.t('attendance:errors.check_out_before_check_in')
      : validateTime(checkOutDate, checkOutTime, now);
    errors.injury = isRequired ? validateChoice(injury.isPositive) : undefined;
    Object.assign(errors, validateDeclaration('injury', injury));
  }
  return errors;
}

interface EntrySubmission {
  fields: EntryFields;
  /** The fields that the administrator changed; a correction sends the others as stored. */
  edits: Partial<EntryFields>;
  reason: string;
  baseVersion: number | null;
}

export function submitEntry(
  api: ApiClient,
  { mode, siteId, userId, date, record }: EntryTarget,
  { fields, edits, reason, baseVersion }: EntrySubmission,
): Promise<Attendance> {
  const checkInAt = getSiteInstant(date, fields.checkInTime).toISOString();
  const checkOutAt =
    fields.checkOutTime && getSiteInstant(fields.checkOutDate, fields.checkOutTime).toISOString();
  if (mode === 'checkIn' || !record) {
    const body = {
      id: createId(),
      siteId,
      userId,
      checkInAt,
      reason,
      ...toHealthAnswer(fields.health),
    };
    return api.post('/attendance', { body });
  }
  const params = { id: record.id };
  const version = baseVersion ?? record.version;
  if (mode === 'checkOut') {
    const body = { version, checkOutAt, reason, ...toInjuryAnswer(fields.injury) };
    return api.post('/attendance/{id}/check-out', { params, body });
  }
  const {
    healthStatus,
    healthNote,
    healthPhraseKey,
    injured,
    injuryPart,
    injuryNote,
    injuryPhraseKey,
  } = record;
  const isCheckOutEdited = 'checkOutDate' in edits || 'checkOutTime' in edits;
  const body = {
    version,
    reason,
    checkInAt: edits.checkInTime ? checkInAt : record.checkInAt,
    checkOutAt: isCheckOutEdited ? checkOutAt || null : record.checkOutAt,
    ...(edits.health
      ? toHealthAnswer(edits.health)
      : { healthStatus, healthNote, healthPhraseKey }),
    ...(edits.injury
      ? toInjuryAnswer(edits.injury)
      : { injured, injuryPart, injuryNote, injuryPhraseKey }),
  };
  return api.put('/attendance/{id}', { params, body });
}
