import { getSiteDate, getSiteTime } from '../../utils/siteTime.js';
import type { DocumentKind } from '../signedDocuments/index.js';

export const KIND_TITLES: Record<DocumentKind, string> = {
  tbm: 'Tool Box Meeting 회의록',
  riskAssessment: '위험성평가 참여 확인서',
  education: '안전보건교육 일지',
  council: '안전보건협의체 회의록',
  inspection: '안전점검 일지',
};

export function formatDate(date: string): string {
  const [year, month, day] = date.split('-').map(Number);
  return `${year}년 ${month}월 ${day}일`;
}

export function formatInstant(instant: Date): string {
  return `${getSiteDate(instant)} ${getSiteTime(instant)}`;
}

/** Omits the date when `instant` is on `date`. */
export function formatTimeRelativeTo(instant: Date, date: string): string {
  return getSiteDate(instant) === date ? getSiteTime(instant) : formatInstant(instant);
}

export function formatPeriod(period: {
  date: string;
  startsAt: Date | null;
  endsAt: Date | null;
}): string {
  const { startsAt, endsAt } = period;
  const date = startsAt ? getSiteDate(startsAt) : period.date;
  const times = [startsAt, endsAt].flatMap(instant =>
    instant ? [formatTimeRelativeTo(instant, date)] : [],
  );
  return `${formatDate(date)}  ${times.join(' ~ ')}`;
}

/** An undefined `answer` leaves both boxes empty: the form asserts no check that nobody made. */
export function formatYesNo(answer: boolean | undefined): string {
  return `${answer === true ? '■' : '□'} 예   ${answer === false ? '■' : '□'} 아니오`;
}
