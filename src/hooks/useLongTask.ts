import {useEffect, useRef, useState} from 'react';
import {CancelledError} from '../models/errors';
import {createProgressReporter, type ProgressReporter} from '../utils/progress';
import {useAction, type Action} from './useAction';

export interface LongTask<Variables> extends Action<Variables> {
  progress: number;
  cancel(): void;
}

/** An action with progress, which Cancel or leaving the screen stops. */
export function useLongTask<Variables = void, Result = void>(
  perform: (
    variables: Variables,
    reportProgress: ProgressReporter,
  ) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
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
    cancel: () => controller.current?.abort(),
  };
}
