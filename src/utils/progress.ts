import {CancelledError} from '../models/errors';

const YIELD_INTERVAL_MS = 50;

/**
 * Long operations await this between chunks with the completed fraction,
 * from 0 to 1. It rejects with CancelledError to stop the operation.
 */
export type ProgressReporter = (fraction: number) => Promise<void>;

export const ignoreProgress: ProgressReporter = async () => {};

/** Creates a reporter that periodically yields to rendering and input. */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ProgressReporter {
  let lastYieldTime = Date.now();
  return async fraction => {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal.aborted) {
      throw new CancelledError();
    }
  };
}

/** Maps the progress of one stage onto the range `start` to `end`. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return fraction => reportProgress(start + fraction * (end - start));
}
