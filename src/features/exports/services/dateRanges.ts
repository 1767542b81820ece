import i18next from 'i18next';
import type { FormErrors } from '../../../shared/forms/useForm';
import { addDays } from '../../../shared/utils/siteTime';

export const MAX_DAY_COUNT = 31;
export const RANGE_PRESETS = ['today', 'yesterday', 'last7Days', 'thisMonth', 'lastMonth'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export interface DateRange {
  firstDate: string;
  lastDate: string;
}

function getMonthToDate(lastDate: string): DateRange {
  return { firstDate: `${lastDate.slice(0, 'YYYY-MM'.length)}-01`, lastDate };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return { firstDate: today, lastDate: today };
    case 'yesterday':
      return { firstDate: addDays(today, -1), lastDate: addDays(today, -1) };
    case 'last7Days':
      return { firstDate: addDays(today, -6), lastDate: today };
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addDays(getMonthToDate(today).firstDate, -1));
  }
}

export function validateRange({ firstDate, lastDate }: DateRange, today: string): FormErrors {
  if (lastDate > today) {
    return { lastDate: i18next.t('exports:rangeErrors.future') };
  }
  if (firstDate > lastDate) {
    return { firstDate: i18next.t('exports:rangeErrors.reversed') };
  }
  if (lastDate >= addDays(firstDate, MAX_DAY_COUNT)) {
    return { firstDate: i18next.t('exports:rangeErrors.tooLong', { dayCount: MAX_DAY_COUNT }) };
  }
  return {};
}
