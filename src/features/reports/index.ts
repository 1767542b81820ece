import type { Feature } from '../../shared/feature/feature';
import { PdfButton } from './components/PdfButton';

export const reportsFeature: Feature = { slots: { signedDocumentActions: [PdfButton] } };
