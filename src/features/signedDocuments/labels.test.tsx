import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { chooseDate } from '../../../test/chooseDate';
import { createMemberFields } from '../../../test/factories';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createDocumentFields, createRequestFields } from '../../../test/signedDocuments';

const CREW = { name: '서일', translations: { en: 'Seoil' }, children: [] };

/** Opens the list of a site with one log and one attendee. */
async function openList({ log = {}, request = {}, member = {} } = {}) {
  let document;
  const app = await renderApp({
    role: 'admin',
    prepare({ api }) {
      api.saveRecord('siteList', { kind: 'crews', entries: [CREW] });
      const { userId, name, crew } = api.saveRecord('member', createMemberFields(member));
      document = api.saveRecord(
        'signedDocument',
        createDocumentFields({ draftAttendeeIds: [userId], ...log }),
      );
      api.saveRecord(
        'signatureRequest',
        createRequestFields(document, { userId, userName: name, crew, ...request }),
      );
    },
  });
  await pressButton(/TBM and records/);
  return { ...app, document };
}

async function openLog(options?) {
  const app = await openList(options);
  await pressButton(/Rebar work/);
  return app;
}

function createSignedFields({ signedAt = '2027-01-10T22:10:00+00:00', witnessName = null }) {
  const signature = { fileId: 'image', signedAt, receivedAt: signedAt, witnessName };
  return { status: 'signed', signature };
}

it('shows the year of a chosen date in another year', async () => {
  const { device } = await openList();

  await chooseDate(device, '2028-03-03');

  expect(screen.getByText('3 Mar 2028')).toBeOnTheScreen();
});

it('shows the year of a log from another year', async () => {
  await openLog({ log: { date: '2026-12-30', startsAt: '2026-12-29T22:00:00+00:00' } });

  expect(await screen.findByText('30 Dec 2026 · 07:00')).toBeOnTheScreen();
});

it('shows the date of a signature made after the date of its log', async () => {
  await openLog({
    log: { date: '2027-01-08' },
    request: createSignedFields({ signedAt: '2027-01-08T23:30:00+00:00' }),
  });

  expect(screen.getByText('9 Jan 08:30')).toBeOnTheScreen();
});

it('marks a signature as witnessed when the witness has no name', async () => {
  await openLog({ request: createSignedFields({ witnessName: '' }) });

  expect(screen.getByText(/Witness: Unnamed member/)).toBeOnTheScreen();
});

it('shows a chosen attendee who has no name', async () => {
  await openLog({ log: { status: 'draft' }, member: { name: '' } });

  expect(screen.getByRole('button', { name: 'Attendees: Unnamed member' })).toBeOnTheScreen();
});

it('names a signer who has no name on the hand-over screen', async () => {
  await openLog({ member: { name: '' } });

  await pressButton(/Unnamed member/);

  expect(screen.getByText('Unnamed member signs in person')).toBeOnTheScreen();
});

it.each([
  ['Add or remove attendees', 'checkbox'],
  ['Sign on this phone', 'button'],
])('finds an attendee by the translated name of the crew in "%s"', async (screenTitle, role) => {
  await openLog({ member: { name: 'Park Jiho', crew: CREW.name } });
  await pressButton(new RegExp(screenTitle));

  fireEvent.changeText(screen.getByLabelText('Search name or crew'), 'seoil');

  expect(screen.getByRole(role, { name: /Park Jiho/ })).toBeOnTheScreen();
});

it("shows a meeting's whole title among its details", async () => {
  await openList({ log: { kind: 'education', title: 'Winter safety' } });

  await pressButton(/Winter safety/);

  expect(screen.getByText('Winter safety')).toBeOnTheScreen();
});

it('announces a lock that arrives through the feed', async () => {
  const { api, document, pushInvalidation } = await openLog();

  const lockedAt = '2027-01-10T22:11:00+00:00';
  api.saveRecord('signedDocument', { ...document, status: 'locked', lockedAt });
  await pushInvalidation();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Locked: Today 07:11 · Everyone has signed',
  );
});

it('opens the work form from a TBM work picker with no work', async () => {
  await openList();
  await pressButton('New TBM log');

  await pressButton('Add a work');

  expect(await screen.findByRole('button', { name: 'Save work' })).toBeOnTheScreen();
});

it('counts no signature while the requests of a log in signing have not arrived', async () => {
  await renderApp({
    role: 'admin',
    prepare: ({ api }) =>
      api.saveRecord('signedDocument', createDocumentFields({ attendeeCount: 3 })),
  });
  await pressButton(/TBM and records/);

  await pressButton(/0 of 3 signed/);

  expect(screen.getByText('0 of 3 signed')).toBeOnTheScreen();
});
