import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ErrorNotice} from '../../components/Notice';
import {ProgressCard} from '../../components/ProgressCard';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {GroupedItemList} from '../../components/stock/GroupedItemList';
import {ItemRow} from '../../components/stock/ItemRow';
import {useServices} from '../../context/ServicesContext';
import {loadNextPage, useLowStockItems} from '../../hooks/inventoryQueries';
import {useFormat} from '../../hooks/useFormat';
import {useLongTask} from '../../hooks/useLongTask';
import type {ScreenProps} from '../../models/routes';
import {shareShoppingList} from '../../services/shareShoppingList';
import {spacing} from '../../theme/metrics';

export function LowStockScreen({
  navigation,
}: ScreenProps<'LowStock'>): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormat();
  const services = useServices();
  const query = useLowStockItems();
  const sharing = useLongTask((_: void, reportProgress) =>
    shareShoppingList(services, t, language, reportProgress),
  );
  const hasItems = Boolean(query.data?.length);

  const header = (
    <View style={styles.header}>
      {sharing.isProgressVisible && sharing.progress < 1 ? (
        <ProgressCard
          label={t('lowStock.preparing')}
          progress={sharing.progress}
          onCancel={sharing.cancel}
        />
      ) : (
        <Button
          icon="share-variant-outline"
          label={t('lowStock.share')}
          onPress={sharing.run}
        />
      )}
      <ErrorNotice error={sharing.error} onRetry={sharing.retry} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="check-circle-outline"
      iconColor="success"
      title={t('lowStock.emptyTitle')}
      message={t('lowStock.emptyMessage')}>
      <Button
        icon="archive-outline"
        label={t('lowStock.openCatalogs')}
        onPress={() => navigation.navigate('CatalogList')}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('lowStock.title')}
      action={
        hasItems && (
          <IconButton
            icon="table-arrow-up"
            label={t('spreadsheet.export')}
            onPress={() =>
              navigation.navigate('SpreadsheetExport', {isLowStock: true})
            }
          />
        )
      }>
      <QueryContent query={query}>
        {items => (
          <GroupedItemList
            items={items}
            renderRow={item => <ItemRow item={item} marksOutOfStock />}
            onEndReached={() => loadNextPage(query)}
            ListHeaderComponent={hasItems ? header : undefined}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.gap, paddingBottom: spacing.gap},
});
