import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {spacing} from '../theme/metrics';
import {ErrorNotice} from './Notice';
import {Skeleton} from './Skeleton';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & {
    refetch: () => unknown;
  };
  /** For content inside a padded parent, such as one section of a screen. */
  isInline?: boolean;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, then the data. An error appears above any previous data. */
export function QueryContent<Data>({
  query: {data, error, refetch},
  isInline,
  skeletonRowCount,
  children,
}: QueryContentProps<Data>): ReactElement {
  const {gutterStyle} = useLayout();
  return (
    <>
      {(error || data === undefined) && (
        <View style={!isInline && [gutterStyle, styles.status]}>
          {error ? (
            <ErrorNotice error={error} onRetry={refetch} />
          ) : (
            <Skeleton rowCount={skeletonRowCount} />
          )}
        </View>
      )}
      {data !== undefined && children(data)}
    </>
  );
}

const styles = StyleSheet.create({status: {paddingBottom: spacing.gap}});
