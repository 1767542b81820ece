import { useState, type ReactNode } from 'react';
import { Touchable } from '../../../shared/components/Touchable';
import { useApi } from '../../../shared/session/SessionContext';
import type { FileReference } from '../services/loadFile';
import { useFileState } from '../viewmodels/useFileState';
import { useOpenDownload } from '../viewmodels/useOpenDownload';
import { FilePreview } from './FileImage';
import { PhotoViewer } from './PhotoViewer';

/** A photo opens in the app's viewer, and an uploaded PDF in the phone's. */
export function DocumentThumbnail({
  file,
  label,
}: {
  file: FileReference;
  label: string;
}): ReactNode {
  const api = useApi();
  const state = useFileState(file, 'thumbnail');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const download = useOpenDownload(() =>
    api.post('/files/{id}/links', { params: { id: file.id } }),
  );
  const isLocalPdf = state.status === 'pdf' && file.name !== undefined;
  if (isLocalPdf) {
    return <FilePreview state={state} />;
  }
  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={download.isRunning}
        onPress={() => (state.status === 'ready' ? setIsViewerOpen(true) : download.run())}
      >
        <FilePreview state={state} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer files={[file]} title={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
