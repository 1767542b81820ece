import type { RecordOf } from '../../../shared/api/types';
import type { UserServices } from '../../../shared/session/userServices';
import { createId } from '../../../shared/utils/ids';

export type RecordExport = RecordOf<'recordExport'>;
export type ExportOptions = Pick<
  RecordExport,
  'siteId' | 'format' | 'firstDate' | 'lastDate' | 'includesHealthNotes'
>;

export function isUnfinished({ status }: RecordExport): boolean {
  return status === 'queued' || status === 'running';
}

export async function createExport(
  { api, cache }: UserServices,
  { siteId, format, firstDate, lastDate, includesHealthNotes }: ExportOptions,
): Promise<void> {
  const body = { id: createId(), siteId, format, firstDate, lastDate, includesHealthNotes };
  await cache.saveRecords('recordExport', [await api.post('/exports', { body })]);
}

export async function deleteExport(
  { api, feed }: UserServices,
  { id, siteId }: RecordExport,
): Promise<void> {
  await api.delete('/exports/{id}', { params: { id } });
  await feed.pullSite(siteId);
}

/** Replaces a failed export with a new one of the same options. */
export async function retryExport(services: UserServices, record: RecordExport): Promise<void> {
  await createExport(services, record);
  await deleteExport(services, record);
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
