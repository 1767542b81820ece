import { useTranslation } from 'react-i18next';
import { useListLabel } from '../../lists';
import type { DocumentKind } from '../services/documents';

/** Returns a function that gives a document's title; a TBM log's is a translatable work type. */
export function useDocumentTitle(): (kind: DocumentKind, title: string) => string {
  const { t } = useTranslation('signatures');
  const getWorkLabel = useListLabel('workTypes');
  return (kind, title) => (kind === 'tbm' ? getWorkLabel(title) : title || t(`kinds.${kind}`));
}
