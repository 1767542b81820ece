import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function openProfile(member = {}) {
  const app = await renderApp({ member });
  await pressButton('Settings');
  await pressButton(/^Profile/);
  return app;
}

async function submitCertificatePdf(device) {
  device.documentPicker.pickPdf.mockResolvedValue({
    uri: 'file:///caches/a.pdf',
    mime: 'application/pdf',
    size: 100,
  });
  await pressButton('Add Safety education certificate');
  await pressButton('Add a photo or PDF');
  await pressButton(/Choose a PDF/);
  await screen.findByText('Replace');
  await pressButton('Save');
}

it('warns of a licence that expires within 30 days', async () => {
  await openProfile({ licenseFileId: 'file-1', licenseNo: '42', licenseExpiry: '2027-01-30' });

  expect(await screen.findByText('Licence expires soon · 30 Jan 2027')).toBeOnTheScreen();
});

it('names every missing field of an empty licence', async () => {
  await openProfile();
  await pressButton('Add Operator licence');

  await pressButton('Save');

  expect(screen.getAllByText(/^(Add a photo or PDF|Fill this in|Choose a date)$/)).toHaveLength(3);
});

it('keeps the chosen file when there is no connection', async () => {
  const { api, device } = await openProfile();
  api.isOnline = false;

  await submitCertificatePdf(device);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(device.fileStore.names.size).toBe(1);
});

it.each([
  [400, 'file_damaged', /damaged or incomplete/],
  [400, 'file_empty', /The file is empty/],
  [415, 'unsupported_file_type', /This kind of file cannot be used/],
])('explains a %i %s answer to the upload', async (status, code, message) => {
  const { api, device } = await openProfile();
  api.setHandler('POST /files', () => createProblemResponse(status, code));

  await submitCertificatePdf(device);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
