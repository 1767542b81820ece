import { createId } from '../src/shared/utils/ids';

export const TEST_DATE = '2027-01-11';

export function createWorkPlanFields(fields = {}) {
  return {
    id: createId(),
    kind: 'workPlan',
    date: TEST_DATE,
    validUntil: null,
    title: 'Rebar plan',
    sections: [{ heading: 'Sequence', body: 'Lift, place, tie' }],
    riskRows: [],
    trainingContent: 'Clip on at the slab edge',
    linkedWorkPlanId: null,
    updatedAt: '2027-01-10T09:00:00+00:00',
    ...fields,
  };
}

export function createRiskAssessmentFields(fields = {}) {
  return createWorkPlanFields({
    kind: 'riskAssessment',
    title: 'Rebar assessment',
    sections: [],
    riskRows: [
      { id: 'r1', hazard: 'Dropped rebar bundle', level: 3, control: 'Two-point sling' },
      { id: 'r2', hazard: 'Fall from the slab edge', level: 5, control: 'Guardrail in place' },
    ],
    trainingContent: null,
    ...fields,
  });
}

export function createDailyWorkFields(plan, fields = {}) {
  return {
    id: createId(),
    date: TEST_DATE,
    workType: 'Reinforcement',
    detailType: 'Rebar work',
    location: 'Tower 102',
    workPlanId: plan.id,
    workPlanTitle: plan.title,
    createdAt: '2027-01-10T21:30:00+00:00',
    ...fields,
  };
}
