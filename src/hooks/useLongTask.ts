import {useEffect, useRef, useState} from 'react';
import {CancelledError} from '../models/errors';
import {createProgressReporter, type ProgressReporter} from '../utils/progress';
import {useAction, type Action, type SuccessHandler} from './useAction';

export interface LongTask<Variables> extends Action<Variables> {
  progress: number;
  /** False for a quick run, which ends before it reports any progress. */
  isProgressVisible: boolean;
  cancel(): void;
}

export type LongOperation<Variables, Result> = (
  variables: Variables,
  reportProgress: ProgressReporter,
) => Promise<Result>;

/** An action with progress, which Cancel or leaving the screen stops. */
export function useLongTask<Variables = void, Result = void>(
  perform: LongOperation<Variables, Result>,
  onSuccess?: SuccessHandler<Variables, Result>,
): LongTask<Variables> {
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const action = useAction((variables: Variables) => {
    controller.current = new AbortController();
    setProgress(0);
    return perform(
      variables,
      createProgressReporter(controller.current.signal, setProgress),
    );
  }, onSuccess);

  return {
    ...action,
    error: action.error instanceof CancelledError ? null : action.error,
    progress,
    isProgressVisible: action.isPending && progress > 0,
    cancel: () => controller.current?.abort(),
  };
}
