import { Model, type Collection } from '@nozbe/watermelondb';

export const JSON_COLUMN = 'json';

/** Written without decorators, which not every bundler compiles. */
export function createJsonModel(tableName: string): typeof Model {
  return class extends Model {
    static table = tableName;
  };
}

/** The new value of each key; null deletes it. */
export type Changes<Value> = [key: string, value: Value | null][];

/** A WatermelonDB table of JSON values by key, mirrored in memory so that reads are synchronous. */
export class JsonTable<Value> {
  private readonly rows = new Map<string, { model: Model; value: Value }>();

  private constructor(private readonly collection: Collection<Model>) {}

  static async load<Value>(collection: Collection<Model>): Promise<JsonTable<Value>> {
    const table = new JsonTable<Value>(collection);
    for (const model of await collection.query().fetch()) {
      table.rows.set(model.id, {
        model,
        value: JSON.parse(String(model._getRaw(JSON_COLUMN))) as Value,
      });
    }
    return table;
  }

  getValue(key: string): Value | undefined {
    return this.rows.get(key)?.value;
  }

  getEntries(): [key: string, value: Value][] {
    return Array.from(this.rows, ([key, { value }]) => [key, value]);
  }

  saveValue(key: string, value: Value | null): Promise<void> {
    return this.applyChanges(() => [[key, value]]);
  }

  /**
   * Writes in one transaction. `getChanges` runs after earlier writes have finished, and memory
   * changes only after the database has.
   */
  applyChanges(getChanges: () => Changes<Value>): Promise<void> {
    const { database } = this.collection;
    return database.write(async () => {
      const prepared = Array.from(new Map(getChanges()), ([key, value]) => ({
        key,
        value,
        model: this.prepareChange(key, value),
      }));
      await database.batch(prepared.flatMap(({ model }) => model ?? []));
      for (const { key, value, model } of prepared) {
        if (value !== null && model) {
          this.rows.set(key, { model, value });
        } else {
          this.rows.delete(key);
        }
      }
    });
  }

  private prepareChange(key: string, value: Value | null): Model | undefined {
    const model = this.rows.get(key)?.model;
    if (value === null) {
      return model?.prepareDestroyPermanently();
    }
    const json = JSON.stringify(value);
    return model
      ? model.prepareUpdate(() => model._setRaw(JSON_COLUMN, json))
      : this.collection.prepareCreateFromDirtyRaw({ id: key, [JSON_COLUMN]: json });
  }
}
