import { getPresetRange } from './dateRanges';

it.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-11', '2027-01-01', '2027-01-11'],
  ['lastMonth', '2027-01-11', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('resolves %s on %s', (preset, today, firstDate, lastDate) => {
  expect(getPresetRange(preset, today)).toEqual({ firstDate, lastDate });
});
