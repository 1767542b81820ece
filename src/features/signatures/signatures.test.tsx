import { act, screen, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createDocumentFields, createRequestFields } from '../../../test/signedDocuments';
import * as themedTextModule from '../../shared/components/ThemedText';

async function openSignatureScreen(documentFields = {}) {
  const document = createDocumentFields(documentFields);
  let request;
  const app = await renderApp({
    prepare({ api, userId }) {
      api.saveRecord('signedDocument', document);
      request = api.saveRecord('signatureRequest', createRequestFields(document, { userId }));
    },
  });
  await pressButton(/^Sign: TBM log/);
  return { ...app, document, request, route: `POST /signed-documents/${document.id}/signatures` };
}

async function drawLine(length) {
  const points = [0, 0, length].map(x => ({ x, y: 50 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signaturePad'), points));
  // The native renderer does not exist in Jest.
  screen
    .UNSAFE_getAllByType(Svg)
    .forEach(svg => (svg.instance.toDataURL = callback => callback('cG5n')));
}

it('shows the key hazard and then the highest one in the summary', async () => {
  await openSignatureScreen({ keyRiskRowId: 'low' });

  const hazards = screen.getAllByText(/Tie wire|Dropped rebar|Fall from/);

  expect(hazards.map(text => text.props.children)).toEqual([
    'Tie wire in the eye',
    'Fall from the slab edge',
  ]);
});

it('shows the whole document after one tap', async () => {
  await openSignatureScreen();

  await pressButton(/Read the whole log/);

  expect(await screen.findByText('Tie wire in the eye')).toBeOnTheScreen();
  expect(screen.getByText('Clip on at the slab edge')).toBeOnTheScreen();
});

it('refuses an empty pad', async () => {
  const { api, route } = await openSignatureScreen();

  await pressButton('Confirm signature');

  expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
  expect(api.getRequests(route)).toEqual([]);
});

it('refuses a dot', async () => {
  await openSignatureScreen();
  await drawLine(2);

  await pressButton('Confirm signature');

  expect(await screen.findByText(/A dot is not a signature/)).toBeOnTheScreen();
});

it('renders no text outside the pad while a signature is drawn', async () => {
  const textSpy = jest.spyOn(themedTextModule, 'ThemedText');
  await openSignatureScreen();
  textSpy.mockClear();

  await drawLine(120);

  const renderedTexts = new Set(textSpy.mock.calls.map(([props]) => props.children));
  expect(renderedTexts).toEqual(new Set(['Your signature', 'Clear']));
});

it('sends the device time and the hash of the content that was shown', async () => {
  const { api, route, document, userId } = await openSignatureScreen();
  api.setHandler(route, () => createProblemResponse(500, 'internal_error'));
  await drawLine(120);

  await pressButton('Confirm signature');

  await screen.findByRole('heading', { name: 'Signed' });
  expect(api.getRequests(route)[0].body).toMatchObject({
    signerId: userId,
    occurredAt: '2027-01-10T22:12:00.000Z',
    contentSha256: document.contentSha256,
  });
});

it('removes a request from home while its signature is queued', async () => {
  const { api } = await openSignatureScreen();
  api.isOnline = false;
  await drawLine(120);
  await pressButton('Confirm signature');

  await userEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(screen.queryByText('To sign 1')).toBeNull();
});

it('shows the reason and no confirmation when the server refuses the signature', async () => {
  const { api, route } = await openSignatureScreen();
  api.setHandler(route, () => createProblemResponse(409, 'signature_not_requested'));
  await drawLine(120);

  await pressButton('Confirm signature');

  expect(await screen.findByText('The signature request was withdrawn.')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Signed' })).toBeNull();
});

it('says that the document is unavailable when the request is withdrawn', async () => {
  const { api, request, pushInvalidation } = await openSignatureScreen();

  api.deleteRecord('signatureRequest', request.id);
  await pushInvalidation();

  expect(await screen.findByText('Document no longer available')).toBeOnTheScreen();
});

it('tells a worker that the site keeps the image of a witnessed signature', async () => {
  const { api, request, pushInvalidation } = await openSignatureScreen();
  const signedAt = '2027-01-10T22:10:00+00:00';
  const signature = { fileId: 'image', signedAt, receivedAt: signedAt, witnessName: 'Lee Sujin' };

  api.saveRecord('signatureRequest', { ...request, status: 'signed', signature });
  await pushInvalidation();

  expect(await screen.findByText(/You signed on an administrator’s phone/)).toBeOnTheScreen();
});

it('returns home from a withdrawn request', async () => {
  const { api, request, pushInvalidation } = await openSignatureScreen();
  api.deleteRecord('signatureRequest', request.id);
  await pushInvalidation();

  await pressButton('Close');

  expect(screen.queryByText('Document no longer available')).toBeNull();
});
