import { Session } from 'node:inspector/promises';
import { getHeapStatistics } from 'node:v8';

const MAX_HEAP_GROWTH_BYTES = 48_000_000;

let collectedHeapBytes = 0;

function getHeapBytes(): number {
  const { total_physical_size, external_memory } = getHeapStatistics();
  return total_physical_size + external_memory;
}

/**
 * Compacts the heap if it has grown, to make room for a child process. V8 otherwise keeps up to
 * four times the live size, and a permanent limit makes large reads up to 50% slower.
 */
export async function releaseUnusedHeap(): Promise<void> {
  if (getHeapBytes() - collectedHeapBytes > MAX_HEAP_GROWTH_BYTES) {
    // An in-process session, which opens no port.
    const session = new Session();
    session.connect();
    await session.post('HeapProfiler.collectGarbage').finally(() => session.disconnect());
    collectedHeapBytes = getHeapBytes();
  }
}
