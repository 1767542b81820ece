import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: async () => ({ size: 2048 }) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: null, type: null, size: null }]);
});

it('returns a local copy and its size when the picker has no metadata', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1/document.pdf' },
  ]);

  expect(await documentPicker.pickPdf()).toEqual({
    uri: 'file:///cache/1/document.pdf',
    mime: 'application/pdf',
    size: 2048,
  });
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickPdf()).toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(documentPicker.pickPdf()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

it('rejects when the copy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documentPicker.pickPdf()).rejects.toThrow('No space left');
});
