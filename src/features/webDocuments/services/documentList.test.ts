import {
  createRiskAssessmentFields,
  createWorkPlanFields,
  TEST_DATE,
} from '../../../../test/webDocuments';
import { createSearchMatcher } from '../../../shared/utils/search';
import { buildDocumentList } from './documentList';
import { selectDocumentsOfDate } from './documents';

function listTitles(documents, { searchText = '', ...filter } = {}) {
  return buildDocumentList(
    documents,
    { searchText, kind: null, date: null, ...filter },
    createSearchMatcher(searchText),
    TEST_DATE,
  ).map(item => item.document.title);
}

it("lists today's documents first, then the others newest first", () => {
  const documents = [
    createWorkPlanFields({ title: 'Expired', date: '2027-01-09' }),
    createWorkPlanFields({ title: 'Tomorrow', date: '2027-01-12' }),
    createWorkPlanFields({ title: 'Current', date: '2026-12-01', validUntil: TEST_DATE }),
  ];

  expect(listTitles(documents)).toEqual(['Current', 'Tomorrow', 'Expired']);
});

it('lists an assessment directly after its plan', () => {
  const plan = createWorkPlanFields({ title: 'Z plan' });
  const assessment = createRiskAssessmentFields({ title: 'A', linkedWorkPlanId: plan.id });
  const otherPlan = createWorkPlanFields({ title: 'M plan' });

  expect(listTitles([assessment, otherPlan, plan])).toEqual(['Z plan', 'A', 'M plan']);
});

it('filters by kind', () => {
  const documents = [createWorkPlanFields(), createRiskAssessmentFields()];

  expect(listTitles(documents, { kind: 'workPlan' })).toEqual(['Rebar plan']);
});

it('filters by a date within the validity', () => {
  const documents = [
    createWorkPlanFields({ title: 'December', date: '2026-12-01', validUntil: '2026-12-31' }),
    createWorkPlanFields(),
  ];

  expect(listTitles(documents, { date: '2026-12-31' })).toEqual(['December']);
});

it('finds a document by the words of a hazard in any order', () => {
  const documents = [createWorkPlanFields(), createRiskAssessmentFields()];

  expect(listTitles(documents, { searchText: ' EDGE fall' })).toEqual(['Rebar assessment']);
});

it("puts the plan of a registered work first among today's documents", () => {
  const plans = [createWorkPlanFields({ title: 'A' }), createWorkPlanFields({ title: 'B' })];

  expect(selectDocumentsOfDate(plans, TEST_DATE, [plans[1].id])).toEqual([plans[1], plans[0]]);
});
