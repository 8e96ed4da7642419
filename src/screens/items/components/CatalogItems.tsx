import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChipGroup, SegmentedControl} from '../../../components/Choices';
import {EmptyState} from '../../../components/EmptyState';
import {
  FloatingButton,
  FloatingButtonSpacer,
} from '../../../components/FloatingButton';
import {IconLabel} from '../../../components/IconLabel';
import {QueryContent} from '../../../components/QueryContent';
import {ScrollContent} from '../../../components/ScrollContent';
import {ItemRow} from '../../../components/stock/ItemRow';
import {SwipeActions} from '../../../components/SwipeActions';
import {loadNextPage, useCatalogItems} from '../../../hooks/inventoryQueries';
import {useLayout} from '../../../hooks/useLayout';
import type {
  CountedCatalog,
  ItemSort,
  ListedItem,
} from '../../../models/inventory';
import {spacing} from '../../../theme/metrics';
import {joinDetails} from '../../../utils/text';
import {DeleteItemSheet} from './DeleteItemSheet';

const SORTS: ItemSort[] = ['partCode', 'description', 'quantity'];

export function CatalogItems({
  catalog,
}: {
  catalog: CountedCatalog;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow, scrollContentStyle} = useLayout();
  const SortControl = isNarrow ? SegmentedControl : ChipGroup;
  const [sort, setSort] = useState<ItemSort>('partCode');
  const [itemToDelete, setItemToDelete] = useState<ListedItem | null>(null);
  const query = useCatalogItems(catalog.id, sort);
  const openNewItem = () =>
    navigation.navigate('ItemForm', {catalogId: catalog.id});

  const renderItem = useCallback(
    ({item}: {item: ListedItem}) => (
      <SwipeActions
        name={item.partCode}
        onEdit={() => navigation.navigate('ItemForm', {itemId: item.id})}
        onDelete={() => setItemToDelete(item)}>
        <ItemRow item={item} />
      </SwipeActions>
    ),
    [navigation],
  );

  const header = (
    <View style={styles.list}>
      <IconLabel
        icon={catalog.locationLabel ? 'map-marker-outline' : 'archive-outline'}
        text={joinDetails([
          catalog.locationLabel,
          t('items.count', {count: catalog.itemCount}),
        ])}
      />
      <SortControl
        label={t('items.sortBy')}
        options={SORTS.map(value => ({
          value,
          label: t(`items.sorts.${value}`),
        }))}
        selected={sort}
        onSelect={setSort}
      />
    </View>
  );

  function renderItems(items: ListedItem[]): ReactElement {
    if (items.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon="chip"
            title={t('items.emptyTitle')}
            message={t('items.emptyMessage')}>
            <Button
              variant="primary"
              icon="plus"
              label={t('items.add')}
              onPress={openNewItem}
            />
            <Button
              icon="table-arrow-down"
              label={t('spreadsheet.import')}
              onPress={() =>
                navigation.navigate('SpreadsheetImport', {
                  catalogId: catalog.id,
                })
              }
            />
          </EmptyState>
        </ScrollContent>
      );
    }
    return (
      <>
        <FlatList
          data={items}
          keyExtractor={item => item.id}
          renderItem={renderItem}
          onEndReached={() => loadNextPage(query)}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header}
          ListFooterComponent={FloatingButtonSpacer}
          contentContainerStyle={[scrollContentStyle, styles.list]}
        />
        <FloatingButton label={t('items.add')} onPress={openNewItem} />
      </>
    );
  }

  return (
    <>
      <QueryContent query={query}>{renderItems}</QueryContent>
      {itemToDelete && (
        <DeleteItemSheet
          item={itemToDelete}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.gap},
});
