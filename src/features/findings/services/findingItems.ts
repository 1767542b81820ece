import type { RecordOf } from '../../../shared/api/types';
import type { QueuedWrite, QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { sortBy } from '../../../shared/utils/collections';
import { getSiteDate } from '../../../shared/utils/siteTime';

export type FindingStatus = RecordOf<'finding'>['status'];

/** A cached or queued finding. */
export interface FindingItem extends RecordOf<'finding'> {
  /** The write, pending or refused, that the server has not accepted. */
  queuedWrite?: QueuedWrite;
}

interface Author {
  userId: string;
  name: string;
}

/** Orders a finding's resolution after its creation in the queue. */
export function getSequenceKey(findingId: string): string {
  return `finding_${findingId}`;
}

function toQueuedItem(queuedWrite: QueuedWriteOf<'/findings'>, author: Author): FindingItem {
  const { occurredAt, ...fields } = queuedWrite.body;
  const isResolved = fields.status === 'resolved';
  return {
    ...fields,
    version: 0,
    date: getSiteDate(occurredAt),
    createdAt: occurredAt,
    authorId: author.userId,
    authorName: author.name,
    resolution: null,
    afterPhotoIds: [],
    resolvedAt: isResolved ? occurredAt : null,
    resolverName: isResolved ? author.name : null,
    queuedWrite,
  };
}

function applyResolution(
  item: FindingItem,
  write: QueuedWriteOf<'/findings/{id}/resolve'>,
  author: Author,
): FindingItem {
  const { occurredAt, ...fields } = write.body;
  const queuedItem = { ...item, queuedWrite: item.queuedWrite ?? write };
  return write.refusalCode
    ? queuedItem
    : {
        ...queuedItem,
        ...fields,
        status: 'resolved',
        resolvedAt: occurredAt,
        resolverName: author.name,
      };
}

/** Merges the queue into the cached findings by id, newest first. */
export function mergeFindings(
  records: readonly RecordOf<'finding'>[],
  creations: QueuedWriteOf<'/findings'>[],
  resolutions: QueuedWriteOf<'/findings/{id}/resolve'>[],
  author: Author,
): FindingItem[] {
  const allItems: FindingItem[] = [
    ...creations.map(write => toQueuedItem(write, author)),
    ...records,
  ];
  const itemsById = new Map(allItems.map(item => [item.id, item]));
  for (const write of resolutions) {
    const item = itemsById.get(write.params.id);
    if (item?.status === 'open') {
      itemsById.set(item.id, applyResolution(item, write, author));
    }
  }
  return sortBy([...itemsById.values()], item => Date.parse(item.createdAt), 'desc');
}
