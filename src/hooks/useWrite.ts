import {useQueryClient} from '@tanstack/react-query';
import {QUERY_KEYS, refreshQueries} from './queryClient';
import {useAction, type Action, type SuccessHandler} from './useAction';
import {useLongTask, type LongOperation, type LongTask} from './useLongTask';

function useRefreshingHandler<Variables, Result>(
  onSuccess?: SuccessHandler<Variables, Result>,
): SuccessHandler<Variables, Result> {
  const queryClient = useQueryClient();
  return (result, variables) => {
    onSuccess?.(result, variables);
    refreshQueries(queryClient, QUERY_KEYS.inventory);
  };
}

/** An action that changes the inventory, which is then read again. */
export function useWrite<Variables = void, Result = void>(
  write: (variables: Variables) => Promise<Result>,
  onSuccess?: SuccessHandler<Variables, Result>,
): Action<Variables> {
  return useAction(write, useRefreshingHandler(onSuccess));
}

/** The same with progress and Cancel, for a write that touches a whole catalog. */
export function useLongWrite<Variables = void, Result = void>(
  write: LongOperation<Variables, Result>,
  onSuccess?: SuccessHandler<Variables, Result>,
): LongTask<Variables> {
  return useLongTask(write, useRefreshingHandler(onSuccess));
}
