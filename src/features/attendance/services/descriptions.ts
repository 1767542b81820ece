import i18next from 'i18next';
import type { IconName } from '../../../shared/components/Icon';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import type { Tone } from '../../../shared/theme';
import { formatDateTime, formatTime, getSiteDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import {
  BODY_PARTS,
  findPhraseText,
  toPhraseKey,
  type HealthAnswer,
  type InjuryAnswer,
} from './declaration';
import type { Attendance, AttendanceStatus, HealthFlag } from './types';

export const STATUS_STYLES: Record<AttendanceStatus, { tone: Tone; icon: IconName }> = {
  notArrived: { tone: 'neutral', icon: 'minus' },
  onSite: { tone: 'success', icon: 'check' },
  left: { tone: 'neutral', icon: 'log-out' },
  noCheckOut: { tone: 'warning', icon: 'alert-triangle' },
  inReview: { tone: 'warning', icon: 'clock' },
};

/** Only the time for an instant on `date`; otherwise its date too. */
export function formatTimeOnDate(instant: string, date: string): string {
  return getSiteDate(instant) === date ? formatTime(instant) : formatDateTime(instant);
}

/** Shows a one-tap phrase in the reader's language, and typed text as it was written. */
export function describeNote(note: string, key: string | null | undefined): string {
  const phraseKey = toPhraseKey(key);
  if (!phraseKey) {
    return note;
  }
  const phrase = i18next.t(`attendance:phrases.${phraseKey}`);
  if (note.includes(phrase)) {
    return note;
  }
  return joinDetails(phrase, note !== findPhraseText(note, key) && note);
}

function describeInjuredPart(injuryPart: string | null | undefined): string {
  const key = BODY_PARTS.find(candidate => candidate === injuryPart);
  return i18next.t('attendance:flags.injuryOf', {
    part: key ? i18next.t(`attendance:bodyParts.${key}`) : injuryPart,
  });
}

/** The flag's kind and body part, without its note. */
export function describeFlag({
  kind,
  injuryPart,
}: Pick<HealthFlag, 'kind' | 'injuryPart'>): string {
  return kind === 'injury'
    ? describeInjuredPart(injuryPart)
    : i18next.t('attendance:flags.abnormalHealth');
}

/** A health report's kind, body part and note. */
export function describeReport({
  kind,
  injuryPart = null,
  note,
  phraseKey,
}: QueuedWriteOf<'/health-flags'>['body']): string {
  return joinDetails(describeFlag({ kind, injuryPart }), describeNote(note, phraseKey));
}

export function describeHealthAnswer({
  healthStatus,
  healthNote,
  healthPhraseKey,
}: Partial<HealthAnswer>): string {
  if (healthStatus === 'abnormal') {
    return joinDetails(
      i18next.t('attendance:flags.abnormalHealth'),
      describeNote(healthNote ?? '', healthPhraseKey),
    );
  }
  return i18next.t(healthStatus ? 'attendance:home.healthNormal' : 'attendance:day.noAnswer');
}

export function describeInjuryAnswer({
  injured,
  injuryPart,
  injuryNote,
  injuryPhraseKey,
}: Partial<InjuryAnswer>): string {
  if (injured) {
    return joinDetails(
      describeInjuredPart(injuryPart),
      describeNote(injuryNote ?? '', injuryPhraseKey),
    );
  }
  return i18next.t(injured === false ? 'attendance:day.notInjured' : 'attendance:day.noAnswer');
}

/** One line for the values that a history entry replaced. */
export function describeValues(
  values: HealthAnswer & InjuryAnswer & Pick<Attendance, 'checkInAt' | 'checkOutAt'>,
  date: string,
): string {
  return joinDetails(
    i18next.t('attendance:home.checkedInAt', { time: formatTimeOnDate(values.checkInAt, date) }),
    values.healthStatus && describeHealthAnswer(values),
    values.checkOutAt
      ? i18next.t('attendance:home.checkedOutAt', {
          time: formatTimeOnDate(values.checkOutAt, date),
        })
      : i18next.t('attendance:status.noCheckOut'),
    values.injured !== null && describeInjuryAnswer(values),
  );
}
