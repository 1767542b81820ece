import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { DatabaseOptions } from '../../src/shared/device/device';
import { tabId } from './tabId';

/** LokiJS saves on a timer. This saves before a write resolves, as SQLite does on the phone. */
class DurableLokiAdapter extends LokiJSAdapter {
  batch(...[operations, callback]: Parameters<LokiJSAdapter['batch']>): void {
    const { loki } = (
      this as unknown as { _driver: { loki: { saveDatabase(onSaved: () => void): void } } }
    )._driver;
    super.batch(operations, result => loki.saveDatabase(() => callback(result)));
  }
}

export function createBrowserDatabaseAdapter(options: DatabaseOptions): DatabaseAdapter {
  return new DurableLokiAdapter({
    ...options,
    dbName: `${tabId}_${options.dbName}`,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosave: false },
  });
}
