import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createDocumentFields, createRequestFields } from '../../../test/signedDocuments';
import { createId } from '../../shared/utils/ids';

/** Lists a locked log whose pending attendee is in the snapshot, and whose signed one is not. */
async function openDocumentList() {
  const app = await renderApp({
    role: 'admin',
    prepare({ api }) {
      const log = api.saveRecord(
        'signedDocument',
        createDocumentFields({
          status: 'locked',
          lockedAt: '2027-01-10T22:30:00+00:00',
          attendeeCount: 2,
        }),
      );
      const pending = api.saveRecord(
        'signatureRequest',
        createRequestFields(log, { isLate: true }),
      );
      const signed = { ...pending, id: createId(), userName: 'Park Jiho', status: 'signed' };
      const responses = {
        '': log,
        '/signature-requests': { items: [pending, signed] },
        '/notes': { items: [] },
      };
      for (const [suffix, data] of Object.entries(responses)) {
        api.setHandler(`GET /signed-documents/${log.id}${suffix}`, () => ({ status: 200, data }));
      }
    },
  });
  await pressButton(/TBM and records/);
  return app;
}

it('counts a signature that the snapshot omits', async () => {
  await openDocumentList();

  expect(screen.getByText('1 of 2 signed')).toBeOnTheScreen();
});

it('reads the omitted attendees when the log is opened', async () => {
  await openDocumentList();

  await pressButton(/Rebar work/);

  expect(await screen.findByText('Park Jiho')).toBeOnTheScreen();
});

it('shows no partial attendee list when the log is opened offline', async () => {
  const { api } = await openDocumentList();
  api.isOnline = false;

  await pressButton(/Rebar work/);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Kim Minsu')).not.toBeOnTheScreen();
});
