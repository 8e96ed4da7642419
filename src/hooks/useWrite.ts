import {useQueryClient} from '@tanstack/react-query';
import {QUERY_KEYS, refreshQueries} from './queryClient';
import {useAction, type Action, type SuccessHandler} from './useAction';

/** An action that changes the inventory, which is then read again. */
export function useWrite<Variables = void, Result = void>(
  write: (variables: Variables) => Promise<Result>,
  onSuccess?: SuccessHandler<Variables, Result>,
): Action<Variables> {
  const queryClient = useQueryClient();
  return useAction(write, (result, variables) => {
    onSuccess?.(result, variables);
    refreshQueries(queryClient, QUERY_KEYS.inventory);
  });
}
