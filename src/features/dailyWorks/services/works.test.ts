import {
  createDailyWorkFields,
  createWorkPlanFields,
  TEST_DATE,
} from '../../../../test/webDocuments';
import { findRepeatOffer } from './works';

const plan = createWorkPlanFields();
const fridayWork = createDailyWorkFields(plan, { date: '2027-01-08' });

it('offers the latest earlier date that has works', () => {
  const works = [fridayWork, createDailyWorkFields(plan, { date: '2027-01-07' })];

  expect(findRepeatOffer(works, [plan.id], TEST_DATE)).toEqual({
    date: '2027-01-08',
    workCount: 1,
  });
});

it('does not offer a work whose plan is not valid today', () => {
  expect(findRepeatOffer([fridayWork], [], TEST_DATE)).toBeUndefined();
});

it('does not offer a work that today has already', () => {
  const works = [fridayWork, createDailyWorkFields(plan)];

  expect(findRepeatOffer(works, [plan.id], TEST_DATE)).toBeUndefined();
});
