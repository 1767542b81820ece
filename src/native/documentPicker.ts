import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../shared/device/files';

async function pickPdfUri(): Promise<string | null> {
  try {
    const [{ uri }] = await pick({ type: [types.pdf] });
    return uri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickPdf() {
    const uri = await pickPdfUri();
    if (!uri) {
      return null;
    }
    // The copy has its own directory. An ASCII name needs no decoding from URI to path.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document.pdf' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    // The picker's own `size` can be null.
    const { size } = await stat(copy.localUri);
    return { uri: copy.localUri, mime: 'application/pdf', size };
  },
};
