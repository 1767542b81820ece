import DataLoader from 'dataloader';
import type { Queryable } from './connection.js';

/** Keeps a multi-row statement far below PostgreSQL's 65,535 parameters. */
const MAX_BATCH_SIZE = 200;

/**
 * Returns a function for one input whose concurrent calls on the same database or transaction
 * share one statement. `executeQuery` returns one output per input, in the same order.
 */
export function defineBatchedQuery<Input, Output>(
  executeQuery: (database: Queryable, inputs: readonly Input[]) => Promise<Output[]>,
  options?: Pick<DataLoader.Options<Input, Output>, 'batchScheduleFn'>,
): (database: Queryable, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Queryable, DataLoader<Input, Output>>();
  return (database, input) => {
    let loader = loaders.get(database);
    if (!loader) {
      loader = new DataLoader(inputs => executeQuery(database, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        ...options,
      });
      loaders.set(database, loader);
    }
    return loader.load(input);
  };
}
