import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createMemberFields } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createDocumentFields, createRequestFields } from '../../../test/signedDocuments';
import { createDailyWorkFields, createWorkPlanFields } from '../../../test/webDocuments';

async function openDraft(fields = {}) {
  let draft;
  const app = await renderApp({
    role: 'admin',
    prepare({ api, userId }) {
      draft = api.saveRecord(
        'signedDocument',
        createDocumentFields({ status: 'draft', authorId: userId, leaderId: userId, ...fields }),
      );
      api.saveRecord('member', createMemberFields({ name: 'Nguyễn Văn An', crew: 'Seoil' }));
      api.saveRecord('member', createMemberFields({ name: 'Park Jiho', crew: 'Daehan' }));
      api.saveRecord(
        'member',
        createMemberFields({ name: 'Former Worker', removedAt: '2027-01-01T00:00:00+00:00' }),
      );
    },
  });
  await pressButton(/TBM and records/);
  await pressButton(/Rebar work/);
  return { ...app, draft, saveRoute: `PUT /signed-documents/${draft.id}` };
}

it('counts the attendees who have yet to sign on Admin home', async () => {
  await renderApp({
    role: 'admin',
    prepare({ api }) {
      const document = api.saveRecord('signedDocument', createDocumentFields());
      for (const fields of [
        {},
        { status: 'signed' },
        { signerRole: 'leader' },
        { isLate: true, docDate: '2027-01-09' },
      ]) {
        api.saveRecord('signatureRequest', createRequestFields(document, fields));
      }
    },
  });

  expect(screen.getByRole('button', { name: 'Unsigned 1' })).toBeOnTheScreen();
});

it('refuses to request signatures with no attendee', async () => {
  const { api, saveRoute } = await openDraft();

  await pressButton('Request signatures');

  expect(await screen.findByText('Choose at least one attendee.')).toBeOnTheScreen();
  expect(api.getRequests(saveRoute)).toEqual([]);
});

it("says that a draft's work was deleted", async () => {
  await openDraft();

  expect(screen.getByText('This work was deleted')).toBeOnTheScreen();
});

it('keeps the typed notes when there is no connection', async () => {
  const { api } = await openDraft();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Wind at noon');
  api.isOnline = false;

  await pressButton('Save');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wind at noon');
});

it('saves the typed notes on the newer version after a stale edit', async () => {
  const { api, draft, saveRoute } = await openDraft();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Wind at noon');
  const { version } = api.saveRecord('signedDocument', { ...draft, notes: 'Another text' });
  api.setHandler(saveRoute, () => createProblemResponse(409, 'stale_version'));
  await pressButton('Save');
  await screen.findByText(/Someone else changed this/);

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests(saveRoute)[1]?.body).toMatchObject({ version, notes: 'Wind at noon' }),
  );
});

it('finds an attendee by a name typed without diacritics', async () => {
  await openDraft();
  await pressButton(/^Attendees/);

  fireEvent.changeText(screen.getByLabelText('Search name or crew'), 'nguyen van');

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByRole('checkbox', { name: /Nguyễn Văn An/ })).toBeOnTheScreen();
});

it('selects a whole crew', async () => {
  await openDraft();
  await pressButton(/^Attendees/);

  await userEvent.press(screen.getByRole('radio', { name: 'Daehan' }));
  await pressButton('Select all');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Attendees: Park Jiho' })).toBeOnTheScreen();
});

it('does not offer a removed member as an attendee', async () => {
  await openDraft();

  await pressButton(/^Attendees/);

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.queryByText('Former Worker')).toBeNull();
});

it('removes an unsigned attendee who has left the site', async () => {
  const document = createDocumentFields();
  const member = createMemberFields({
    name: 'Former Worker',
    removedAt: '2027-01-11T00:00:00+00:00',
  });
  const { api } = await renderApp({
    role: 'admin',
    prepare({ api: fakeApi }) {
      fakeApi.saveRecord('member', member);
      fakeApi.saveRecord('signedDocument', document);
      fakeApi.saveRecord(
        'signatureRequest',
        createRequestFields(document, { userId: member.userId }),
      );
    },
  });
  await pressButton(/TBM and records/);
  await pressButton(/Rebar work/);
  await pressButton(/Add or remove attendees/);

  await userEvent.press(screen.getByRole('checkbox', { name: /Former Worker/ }));
  await pressButton('Save');

  const route = `POST /signed-documents/${document.id}/attendees`;
  await waitFor(() =>
    expect(api.getRequests(route)).toMatchObject([{ body: { removedUserIds: [member.userId] } }]),
  );
});

it('asks for another leader when the leader is no longer a member', async () => {
  const { api, saveRoute } = await openDraft({ leaderId: 'former-member' });

  await pressButton('Save');

  expect(screen.getByText('The leader has left the site. Choose another.')).toBeOnTheScreen();
  expect(api.getRequests(saveRoute)).toEqual([]);
});

it("opens another administrator's draft of a work and creates no second one", async () => {
  const work = createDailyWorkFields(createWorkPlanFields());
  const { api } = await renderApp({
    role: 'admin',
    prepare({ api: fakeApi }) {
      fakeApi.saveRecord('dailyWork', work);
      fakeApi.saveRecord(
        'signedDocument',
        createDocumentFields({ status: 'draft', dailyWorkId: work.id }),
      );
    },
  });
  await pressButton(/TBM and records/);
  await pressButton('New TBM log');

  await pressButton(/Rebar work/);

  expect(await screen.findByLabelText('Notes')).toBeOnTheScreen();
  expect(api.getRequests('POST /signed-documents')).toEqual([]);
});

it.each([
  {
    title: 'does not repeat a note whose response was lost',
    storedText: 'Wind at noon',
    requestCount: 1,
  },
  {
    title: 'appends text that was edited after a lost response',
    storedText: 'Wind',
    requestCount: 2,
  },
])('$title', async ({ storedText, requestCount }) => {
  const document = createDocumentFields();
  const route = `POST /signed-documents/${document.id}/notes`;
  const { api } = await renderApp({
    role: 'admin',
    prepare: app => app.api.saveRecord('signedDocument', document),
  });
  api.setHandler(route, ({ body }) => {
    api.saveRecord('documentNote', { ...body, text: storedText });
    api.setHandler(route);
    return createProblemResponse(409, 'duplicate_id');
  });
  await pressButton(/TBM and records/);
  await pressButton(/Rebar work/);
  await pressButton('Add a note');
  fireEvent.changeText(screen.getByLabelText('Content'), 'Wind at noon');

  await pressButton('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(api.getRequests(route)).toHaveLength(requestCount);
});

it('finds the key hazard by a word', async () => {
  await openDraft();
  await pressButton('Set key hazard');

  fireEvent.changeText(screen.getByLabelText('Search hazards'), 'wire');

  expect(screen.getByRole('radio')).toHaveTextContent(/Tie wire in the eye/);
});
