import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type Role = Schemas['Membership']['role'];
export type ProblemCode = Schemas['Problem']['code'];

/** A record type of the change feed, such as `member`. */
export type RecordType = keyof Schemas['SyncRecords'];
export type RecordOf<Type extends RecordType> = NonNullable<Schemas['SyncRecords'][Type]>[number];

export interface SyncedRecord {
  id: string;
  siteId: string;
  version: number;
}
