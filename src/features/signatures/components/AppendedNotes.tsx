import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DetailItem } from '../../../shared/components/DetailItem';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { sortBy } from '../../../shared/utils/collections';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';

/** The dated notes that were added after a document's content was frozen, oldest first. */
export function AppendedNotes({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation('signatures');
  const today = useToday();
  const notes = useRecords('documentNote').filter(note => note.docId === documentId);
  return sortBy(notes, note => note.createdAt).map(({ id, kind, createdAt, authorName, text }) => (
    <Card key={id} stripTone="info">
      <DetailItem
        label={joinDetails(t(`noteKinds.${kind}`), formatDateTime(createdAt, today), authorName)}
        value={text}
      />
    </Card>
  ));
}
