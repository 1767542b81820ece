import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DocumentLoader } from '../components/DocumentLoader';
import { DraftEditor } from '../components/DraftEditor';
import { SigningProgress } from '../components/SigningProgress';

export function SignedDocumentScreen({ route }: ScreenProps<'SignedDocument'>): ReactNode {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {loaded =>
        loaded.document.status === 'draft' ? (
          <DraftEditor document={loaded.document} />
        ) : (
          <SigningProgress {...loaded} />
        )
      }
    </DocumentLoader>
  );
}
