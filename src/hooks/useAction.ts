import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';

export interface Action<Variables> {
  /** Does nothing while the action runs or after its screen has closed. */
  run(variables: Variables): void;
  retry(): void;
  isPending: boolean;
  error: Error | null;
}

export type SuccessHandler<Variables, Result> = (
  result: Result,
  variables: Variables,
) => void;

/** Runs `perform` at most once at a time, so that a double tap acts once. */
export function useAction<Variables = void, Result = void>(
  perform: (variables: Variables) => Promise<Result>,
  onSuccess?: SuccessHandler<Variables, Result>,
): Action<Variables> {
  const navigation = useNavigation();
  // A ref, because two taps can arrive before the next render.
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: perform,
    onSuccess: (result, variables) => onSuccess?.(result, variables),
    onSettled() {
      isRunning.current = false;
    },
  });

  function run(variables: Variables): void {
    if (!isRunning.current && navigation.isFocused()) {
      isRunning.current = true;
      mutation.mutate(variables);
    }
  }

  return {
    run,
    retry: () => run(mutation.variables as Variables),
    isPending: mutation.isPending,
    error: mutation.error,
  };
}
