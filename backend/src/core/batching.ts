import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;

/**
 * Returns a function whose concurrent calls reach `runBatch` together, so that they share one
 * round trip and one commit. `runBatch` resolves with one result per input, in input order.
 */
export function batchCalls<Input extends object | string, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    // Collects the requests of all sockets that are readable in this event loop iteration.
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
