import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateTimePickerProps } from '../shared/device/device';

/** A date on which no time zone skips an hour. */
const REFERENCE_DATE = '2001-01-01';

/** The native pickers show a `Date` in the phone's zone, so both conversions use that zone. */
export function parsePickerDates({ mode, value, maximumDate }: DateTimePickerProps): {
  value: Date;
  maximumDate?: Date;
} {
  return {
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`),
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function formatPickerDate(mode: DateTimePickerProps['mode'], date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
