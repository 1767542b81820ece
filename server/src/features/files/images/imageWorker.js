import { serveParentProcess } from '../../../utils/serveParentProcess.js';
import { encodeImage } from './encodeImage.js';

serveParentProcess(encodeImage);
