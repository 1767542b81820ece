import type { RecordOf } from '../../../shared/api/types';
import type { Destination } from '../../../shared/navigation/routes';
import type { ScanGroup } from '../../attendance';
import type { Inspection, MachineStatus } from '../../machinery';
import type { SignatureRequest, SignedDocument } from '../../signatures';
import type { StopWorkRequest } from '../../stopWork';

export type Member = RecordOf<'member'>;

/** The cached records that the rules read, merged with this phone's queued writes. */
export interface SiteData {
  now: Date;
  today: string;
  members: readonly Member[];
  attendance: readonly RecordOf<'attendance'>[];
  healthFlags: readonly RecordOf<'healthFlag'>[];
  refusedScans: readonly RecordOf<'refusedScan'>[];
  stopWorkRequests: readonly StopWorkRequest[];
  signedDocuments: readonly SignedDocument[];
  signatureRequests: readonly SignatureRequest[];
  todayWorks: readonly RecordOf<'dailyWork'>[];
  machineStatus: MachineStatus;
}

/** `id` is unique within the category, and `destination` is the screen that resolves the item. */
export type AttentionItem = { id: string; destination: Destination } & (
  | { category: 'stopWork'; request: StopWorkRequest }
  | { category: 'healthFlag'; flag: RecordOf<'healthFlag'> }
  | { category: 'unsignedTbm'; member: Member; isAttendee: boolean }
  | { category: 'failedMachine'; inspection: Inspection }
  | { category: 'invalidLicense'; member: Member; inspection?: Inspection }
  | { category: 'noCertificate'; member: Member; isOnSite: boolean }
  | { category: 'refusedScan'; scanGroup: ScanGroup }
  | { category: 'noCheckOut'; record: RecordOf<'attendance'> }
  | { category: 'workWithoutTbm'; work: RecordOf<'dailyWork'>; hasDraft: boolean }
);

export type Category = AttentionItem['category'];

export interface AttentionGroup {
  category: Category;
  items: AttentionItem[];
}
