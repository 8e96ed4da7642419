import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {createProgressReporter, type ProgressReporter} from '../utils/progress';

/** A read with progress. It is cancelled when `queryKey` changes or on unmount. */
export function useLongQuery<Data>(
  queryKey: unknown[],
  read: (reportProgress: ProgressReporter) => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, 'placeholderData'> = {},
): [query: UseQueryResult<Data>, progress: number] {
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey,
    queryFn({signal}) {
      setProgress(0);
      return read(createProgressReporter(signal, setProgress));
    },
    // Comparing results of this size would block the screen.
    structuralSharing: false,
    ...options,
  });
  return [query, progress];
}
