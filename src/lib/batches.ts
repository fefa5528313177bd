import { chunk } from 'es-toolkit/array/chunk';

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Large enough to amortize the native calls of a statement, small enough to bound memory. */
export const BATCH_SIZE = 100;

export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = chunk(items, BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    await processBatch(batch);
    onProgress?.((batchIndex + 1) / batches.length);
  }
}
