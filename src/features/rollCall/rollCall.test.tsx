import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createInstant } from '../../../test/attendanceFactories';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createId } from '../../shared/utils/ids';

function saveEvacuation(api) {
  const id = createId();
  const startedAt = createInstant('07:10');
  return api.saveRecord('rollCall', { id, kind: 'real', startIds: [id], startedAt, endedAt: null });
}

function renderDuringEvacuation() {
  return renderApp({ prepare: ({ api }) => saveEvacuation(api) });
}

it('announces an evacuation to a screen reader', async () => {
  await renderDuringEvacuation();

  await screen.findByText('Evacuate now');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Evacuate now');
});

it('says on Worker home that a request for help is not delivered', async () => {
  const { api } = await renderDuringEvacuation();
  api.isOnline = false;

  await pressButton('I need help');
  await pressButton('Back');

  expect(await screen.findByText('I need help · Not delivered yet')).toBeOnTheScreen();
});

it('says on Worker home that an answer is delivered', async () => {
  const { api } = await renderDuringEvacuation();
  api.setHandler('POST /roll-calls/mark', ({ body }) => ({
    status: 200,
    data: api.saveRecord('rollCallEntry', body),
  }));

  await pressButton('I am safe');
  await pressButton('Back');

  expect(await screen.findByText('You are marked safe')).toBeOnTheScreen();
});

it("names a request for help on the person's row", async () => {
  await renderApp({
    role: 'admin',
    prepare: ({ api }) => {
      const rollCallId = saveEvacuation(api).id;
      const markedAt = createInstant('07:11');
      const person = { userId: createId(), name: 'Park Jiho', crew: null };
      api.saveRecord('rollCallEntry', { ...person, rollCallId, status: 'needsHelp', markedAt });
    },
  });

  await pressButton(/In progress/);

  expect(screen.getByText('Needs help · 07:11')).toBeOnTheScreen();
});

describe('a drill that is made real', () => {
  async function openDrill() {
    const id = createId();
    const startedAt = createInstant('07:10');
    const drill = { id, kind: 'drill', startIds: [id], startedAt, endedAt: null };
    const app = await renderApp({
      role: 'admin',
      prepare: ({ api }) => api.saveRecord('rollCall', drill),
    });
    await pressButton(/In progress/);
    return { ...app, drill };
  }

  async function makeDrillReal() {
    await pressButton(/Make it real/);
    await pressButton('Alert everyone');
    await waitFor(() => expect(screen.queryByText('Evacuate the site?')).toBeNull());
  }

  it('shows the new evacuation when another administrator had ended the drill', async () => {
    const { api, drill, pushInvalidation } = await openDrill();
    api.saveRecord('rollCall', { ...drill, endedAt: createInstant('07:11') });
    api.setHandler('POST /roll-calls', ({ body }) => {
      const id = body.id === drill.id ? createId() : body.id;
      const fields = { id, kind: 'real', startIds: [id], startedAt: body.occurredAt };
      return { status: 201, data: api.saveRecord('rollCall', { ...fields, endedAt: null }) };
    });

    await makeDrillReal();
    await pushInvalidation();

    expect(await screen.findByRole('heading', { name: 'Evacuation' })).toBeOnTheScreen();
  });

  it('is sent as its own evacuation, and ends the drill, when it ends offline', async () => {
    const { api, drill } = await openDrill();
    api.isOnline = false;
    await makeDrillReal();
    await pressButton('End roll call');
    await pressButton('End roll call');
    const acceptWrite = () => ({ status: 200, data: api.saveRecord('rollCall', drill) });
    api.setHandler('POST /roll-calls', acceptWrite);
    api.setHandler('POST /roll-calls/end', acceptWrite);

    api.isOnline = true;
    await pressButton(/Pending sync/);
    await pressButton('Send now');

    await waitFor(() =>
      expect(api.getRequests('POST /roll-calls/end').at(-1).body.rollCallId).toBe(drill.id),
    );
    expect(api.getRequests('POST /roll-calls').at(-1).body).toMatchObject({
      id: expect.not.stringMatching(drill.id),
      kind: 'real',
      endedAt: expect.any(String),
    });
  });
});

it('shows no counts for an older roll call whose entries cannot be read', async () => {
  const { api } = await renderApp({
    role: 'admin',
    prepare: app => {
      const times = { startedAt: '2026-01-06T05:00:00Z', endedAt: '2026-01-06T05:08:00Z' };
      app.api.saveRecord('rollCall', { ...saveEvacuation(app.api), ...times });
    },
  });
  api.isOnline = false;

  await pressButton(/Evacuation roll call/);
  await pressButton(/6 Jan 2026/);

  expect(await screen.findByText('Could not load')).toBeOnTheScreen();
  expect(screen.queryByText(/of 0 safe/)).not.toBeOnTheScreen();
});
