import type { JsonTable } from '../database/JsonTable';
import { getOrCreate } from '../utils/collections';
import { Store } from '../utils/store';

/** Unsent input of one user. It shares the queue's database, so no sync or sign-out erases it. */
export class DraftStore {
  private readonly stores = new Map<string, Store<unknown>>();

  constructor(private readonly table: JsonTable<unknown>) {}

  observeDraft<Value>(key: string): Store<Value | undefined> {
    return getOrCreate(this.stores, key, () => new Store(this.table.getValue(key))) as Store<
      Value | undefined
    >;
  }

  /** Observers see `value` at once; undefined deletes the draft. */
  saveDraft(key: string, value: unknown): Promise<void> {
    this.observeDraft(key).setValue(value);
    return this.table.saveValue(key, value ?? null);
  }
}
