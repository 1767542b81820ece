import type { Language } from '../../utils/languages.js';

/** Most urgent first. */
export const ESCALATION_KINDS = [
  'stopWork',
  'unacknowledgedStopWork',
  'injury',
  'abnormalHealth',
] as const;
export type EscalationKind = (typeof ESCALATION_KINDS)[number];

export type SmsTexts = Record<Language, string>;

/** Injury and illness share one heading, because an SMS holds no health details. */
const HEALTH_HEADINGS: SmsTexts = {
  ko: '[무사히] 근로자 확인 필요',
  en: '[Musahi] Check on a worker now',
  zh: '[Musahi] 请立即查看工人情况',
  vi: '[Musahi] Cần kiểm tra công nhân',
};

const HEADINGS: Record<EscalationKind, SmsTexts> = {
  stopWork: {
    ko: '[무사히] 작업중지 요청',
    en: '[Musahi] Stop-work request',
    zh: '[Musahi] 停工请求',
    vi: '[Musahi] Yêu cầu dừng việc',
  },
  unacknowledgedStopWork: {
    ko: '[무사히] 미확인 작업중지 요청',
    en: '[Musahi] Unanswered stop-work request',
    zh: '[Musahi] 停工请求尚未确认',
    vi: '[Musahi] Yêu cầu dừng việc chưa xác nhận',
  },
  injury: HEALTH_HEADINGS,
  abnormalHealth: HEALTH_HEADINGS,
};

/** The subject comes last, so that a gateway that truncates a long SMS keeps the heading. */
export function createSmsTexts(headings: SmsTexts, subject: string): SmsTexts {
  return {
    ko: `${headings.ko}: ${subject}`,
    en: `${headings.en}: ${subject}`,
    zh: `${headings.zh}: ${subject}`,
    vi: `${headings.vi}: ${subject}`,
  };
}

export function createEscalationTexts(
  kind: EscalationKind,
  reporterName: string,
  siteName: string,
): SmsTexts {
  return createSmsTexts(HEADINGS[kind], reporterName ? `${reporterName} (${siteName})` : siteName);
}
