import { formatDate } from './siteTime';

/** "5 Jan 2027 – 12 Mar 2027", or one date when both are equal. */
export function formatDateRange(firstDate: string, lastDate: string): string {
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map(date => formatDate(date, 'withYear')).join(' – ');
}
