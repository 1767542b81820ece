import { screen, userEvent } from '@testing-library/react-native';
import { SITE_ID } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { createRiskAssessmentFields, createWorkPlanFields } from '../../../test/webDocuments';

function renderWithDocuments(...documents) {
  return renderApp({
    prepare: ({ api }) => documents.forEach(document => api.saveRecord('webDocument', document)),
  });
}

async function openDocument(title) {
  await userEvent.press(await screen.findByRole('button', { name: new RegExp(title) }));
}

it('opens a cached plan with no connection', async () => {
  const { api } = await renderWithDocuments(createWorkPlanFields());
  api.isOnline = false;

  await openDocument('Rebar plan');

  expect(await screen.findByText('Lift, place, tie')).toBeOnTheScreen();
  expect(screen.getByText('Clip on at the slab edge')).toBeOnTheScreen();
});

it('filters an assessment to its high risks', async () => {
  await renderWithDocuments(createRiskAssessmentFields());
  await openDocument('Rebar assessment');

  await userEvent.press(await screen.findByRole('radio', { name: 'High risk 1' }));

  expect(screen.getByLabelText('Risk level 5 of 5')).toBeOnTheScreen();
  expect(screen.queryByText('Dropped rebar bundle')).toBeNull();
});

it('renders only the first rows of a long assessment on opening', async () => {
  const riskRows = Array.from({ length: 117 }, (_row, index) => ({
    id: String(index),
    hazard: `Hazard number ${index}`,
    level: 3,
    control: '',
  }));
  await renderWithDocuments(createRiskAssessmentFields({ riskRows }));

  await openDocument('Rebar assessment');

  expect((await screen.findAllByText(/^Hazard number/)).length).toBeLessThan(30);
});

it('says that an open document is no longer available once its deletion syncs', async () => {
  const plan = createWorkPlanFields();
  const { api, pushInvalidation } = await renderWithDocuments(plan);
  await openDocument('Rebar plan');

  api.deleteRecord('webDocument', plan.id);
  await pushInvalidation();

  expect(await screen.findByText('Document no longer available')).toBeOnTheScreen();
  expect(api.getRequests(`GET /web-documents/${plan.id}`)).toEqual([]);
});

describe('a linked plan that is not cached', () => {
  const plan = { ...createWorkPlanFields({ date: '2026-01-05' }), siteId: SITE_ID, version: 1 };

  async function openAssessment(respond) {
    const assessment = createRiskAssessmentFields({ linkedWorkPlanId: plan.id });
    const { api } = await renderWithDocuments(assessment);
    api.setHandler(`GET /web-documents/${plan.id}`, respond);
    await openDocument('Rebar assessment');
  }

  it('is read from the server', async () => {
    await openAssessment(() => ({ status: 200, data: plan }));

    expect(await screen.findByText('Rebar plan')).toBeOnTheScreen();
  });

  it('is no longer available when the server does not have it', async () => {
    await openAssessment(() => createProblemResponse(404, 'not_found'));

    expect(await screen.findByText('Document no longer available')).toBeOnTheScreen();
  });

  it('offers a retry when there is no connection', async () => {
    await openAssessment(() => Promise.reject(new Error('Network is unreachable')));

    await openDocument('Work plan');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
