import type { RecordOf } from '../../../shared/api/types';
import type { Destination } from '../../../shared/navigation/routes';
import { sortBy } from '../../../shared/utils/collections';
import type { SignedDocument } from './documents';

const STATUS_PRECEDENCE = ['signing', 'locked', 'draft'];

/** Returns the log whose status stands for the work, if it has one. */
export function findWorkLog(
  documents: readonly SignedDocument[],
  dailyWorkId: string,
): SignedDocument | undefined {
  const logs = documents.filter(document => document.dailyWorkId === dailyWorkId);
  return sortBy(logs, log => STATUS_PRECEDENCE.indexOf(log.status))[0];
}

/** Returns the work's log, or the screen that starts one. */
export function getWorkLogDestination(
  documents: readonly SignedDocument[],
  { id, date }: RecordOf<'dailyWork'>,
): Destination {
  const log = findWorkLog(documents, id);
  return log
    ? { name: 'SignedDocument', params: { documentId: log.id } }
    : { name: 'TbmWorkPicker', params: { date } };
}
