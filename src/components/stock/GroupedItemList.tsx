import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {
  Keyboard,
  SectionList,
  StyleSheet,
  View,
  type SectionListProps,
} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import type {ListedItem} from '../../models/inventory';
import {spacing} from '../../theme/metrics';
import {groupBy} from '../../utils/collections';
import {SectionTitle} from '../SectionTitle';

interface GroupedItemListProps extends Pick<
  SectionListProps<ListedItem>,
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
  | 'onEndReached'
> {
  items: ListedItem[];
  /** The list returns to its top when this changes. */
  resetKey?: string;
  renderRow: (item: ListedItem) => ReactElement;
}

/** Items under their catalog's name. Groups follow the order of their first item. */
export function GroupedItemList({
  items,
  resetKey,
  renderRow,
  ...listProps
}: GroupedItemListProps): ReactElement {
  const listRef = useRef<SectionList<ListedItem>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({y: 0, animated: false});
  }, [resetKey]);
  const {scrollContentStyle} = useLayout();
  const sections = useMemo(
    () =>
      [...groupBy(items, item => item.catalogId)].map(([key, data]) => ({
        key,
        data,
      })),
    [items],
  );

  return (
    <SectionList
      {...listProps}
      ref={listRef}
      sections={sections}
      windowSize={7}
      keyExtractor={item => item.id}
      renderSectionHeader={({section}) => (
        <View style={styles.cell}>
          <SectionTitle title={section.data[0].catalogName} />
        </View>
      )}
      renderItem={({item}) => (
        <View style={styles.cell}>{renderRow(item)}</View>
      )}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={scrollContentStyle}
    />
  );
}

const styles = StyleSheet.create({cell: {paddingBottom: spacing.gap}});
