export { DocumentField } from './components/DocumentField';
export { DocumentThumbnail } from './components/DocumentThumbnail';
export { FileImage } from './components/FileImage';
export { PhotoField } from './components/PhotoField';
export { PhotoStrip } from './components/PhotoStrip';

export { MAX_PHOTO_COUNT, validatePhotos } from './services/pickFiles';
export { useDiscardFiles } from './viewmodels/useDiscardFiles';
export { useOpenDownload } from './viewmodels/useOpenDownload';
export { usePhotoCopies } from './viewmodels/usePhotoCopies';
