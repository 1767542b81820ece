import type { RecordOf, RecordType, SyncedRecord } from '../api/types';
import type { Changes, JsonTable } from '../database/JsonTable';
import { getOrCreate } from '../utils/collections';
import { Store } from '../utils/store';

export interface CacheEntry {
  siteId: string;
  type: string;
  id: string;
  version: number;
  /** Null marks a deletion, so that a late response cannot bring the record back. */
  record: SyncedRecord | null;
}

interface Collection {
  recordsById: Map<string, SyncedRecord>;
  store: Store<readonly SyncedRecord[]>;
}

export function toCacheEntry(type: string, record: SyncedRecord): CacheEntry {
  return { siteId: record.siteId, type, id: record.id, version: record.version, record };
}

function getEntryKey({ siteId, type, id }: Pick<CacheEntry, 'siteId' | 'type' | 'id'>): string {
  return `${siteId}_${type}_${id}`;
}

/** The server's records on the phone. A record keeps its object identity until it changes. */
export class RecordCache {
  private readonly collections = new Map<string, Collection>();

  constructor(private readonly table: JsonTable<CacheEntry>) {
    this.publishEntries(table.getEntries().map(([, entry]) => entry));
  }

  observeRecords<Type extends RecordType>(
    siteId: string,
    type: Type,
  ): Store<readonly RecordOf<Type>[]> {
    return this.getCollection(siteId, type).store as unknown as Store<readonly RecordOf<Type>[]>;
  }

  getRecord<Type extends RecordType>(
    siteId: string,
    type: Type,
    id: string,
  ): RecordOf<Type> | undefined {
    return this.getCollection(siteId, type).recordsById.get(id) as RecordOf<Type> | undefined;
  }

  /** True after the feed has delivered the record's deletion, until the next snapshot. */
  isDeleted(siteId: string, type: RecordType, id: string): boolean {
    return this.table.getValue(getEntryKey({ siteId, type, id }))?.record === null;
  }

  saveRecords<Type extends RecordType>(type: Type, records: RecordOf<Type>[]): Promise<void> {
    return this.mergeEntries(records.map(record => toCacheEntry(type, record)));
  }

  /** Keeps, for each record, the cached or the given entry, whichever is newer. */
  async mergeEntries(entries: CacheEntry[]): Promise<void> {
    let newerEntries: CacheEntry[] = [];
    await this.table.applyChanges(() => {
      newerEntries = entries.filter(entry => this.isNewer(entry));
      return newerEntries.map(entry => [getEntryKey(entry), entry]);
    });
    this.publishEntries(newerEntries);
  }

  /** Replaces a site's records in one transaction, whatever their versions, unless `isRetained`. */
  async replaceSite(
    siteId: string,
    entries: CacheEntry[],
    isRetained: (cachedEntry: CacheEntry) => boolean = () => false,
  ): Promise<void> {
    let previous: CacheEntry[] = [];
    await this.table.applyChanges((): Changes<CacheEntry> => {
      previous = this.getSiteEntries(siteId);
      const next = [...entries, ...previous.filter(isRetained)];
      return [
        ...previous.map((entry): [string, null] => [getEntryKey(entry), null]),
        ...next.map((entry): [string, CacheEntry] => [getEntryKey(entry), entry]),
      ];
    });
    this.publishEntries([...previous, ...entries]);
  }

  getSiteEntries(siteId: string): CacheEntry[] {
    return this.table.getEntries().flatMap(([, entry]) => (entry.siteId === siteId ? entry : []));
  }

  getSiteIds(): Set<string> {
    return new Set(this.table.getEntries().map(([, entry]) => entry.siteId));
  }

  private isNewer(entry: CacheEntry): boolean {
    const cached = this.table.getValue(getEntryKey(entry));
    return (
      !cached ||
      entry.version > cached.version ||
      (entry.version === cached.version && !cached.record)
    );
  }

  private getCollection(siteId: string, type: string): Collection {
    return getOrCreate(this.collections, `${siteId}_${type}`, () => ({
      recordsById: new Map(),
      store: new Store<readonly SyncedRecord[]>([]),
    }));
  }

  /** Copies the stored state of `entries` to their collections, and notifies each one once. */
  private publishEntries(entries: CacheEntry[]): void {
    const changedCollections = new Set<Collection>();
    for (const entry of entries) {
      const collection = this.getCollection(entry.siteId, entry.type);
      const record = this.table.getValue(getEntryKey(entry))?.record;
      if (record) {
        collection.recordsById.set(entry.id, record);
      } else {
        collection.recordsById.delete(entry.id);
      }
      changedCollections.add(collection);
    }
    changedCollections.forEach(({ store, recordsById }) =>
      store.setValue([...recordsById.values()]),
    );
  }
}
