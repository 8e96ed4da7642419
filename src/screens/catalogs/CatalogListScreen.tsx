import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {
  FloatingButton,
  FloatingButtonSpacer,
} from '../../components/FloatingButton';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SwipeActions} from '../../components/SwipeActions';
import {useCatalogs} from '../../hooks/inventoryQueries';
import {useLayout} from '../../hooks/useLayout';
import type {CountedCatalog} from '../../models/inventory';
import type {ScreenProps} from '../../models/routes';
import {spacing} from '../../theme/metrics';
import {joinDetails} from '../../utils/text';
import {CatalogOrganizer} from './components/CatalogOrganizer';
import {DeleteCatalogSheet} from './components/DeleteCatalogSheet';

export function CatalogListScreen({
  navigation,
}: ScreenProps<'CatalogList'>): ReactElement {
  const {t} = useTranslation();
  const {scrollContentStyle} = useLayout();
  const query = useCatalogs();
  const [isOrganizing, setIsOrganizing] = useState(false);
  const [catalogToDelete, setCatalogToDelete] = useState<CountedCatalog | null>(
    null,
  );

  const openNewCatalog = () => navigation.navigate('CatalogForm', {});
  const editCatalog = ({id}: CountedCatalog) =>
    navigation.navigate('CatalogForm', {catalogId: id});

  function renderRow(catalog: CountedCatalog): ReactElement {
    return (
      <SwipeActions
        name={catalog.name}
        onEdit={() => editCatalog(catalog)}
        onDelete={() => setCatalogToDelete(catalog)}>
        <Card>
          <ListRow
            icon="archive-outline"
            title={catalog.name}
            subtitle={joinDetails([
              catalog.locationLabel,
              t('items.count', {count: catalog.itemCount}),
            ])}
            onPress={() =>
              navigation.navigate('ItemList', {catalogId: catalog.id})
            }
          />
        </Card>
      </SwipeActions>
    );
  }

  function renderCatalogs(catalogs: CountedCatalog[]): ReactElement {
    if (catalogs.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon="archive-outline"
            title={t('catalogs.emptyTitle')}
            message={t('catalogs.emptyMessage')}>
            <Button
              variant="primary"
              icon="plus"
              label={t('catalogs.create')}
              onPress={openNewCatalog}
            />
            <Button
              icon="table-arrow-down"
              label={t('spreadsheet.import')}
              onPress={() => navigation.navigate('SpreadsheetImport', {})}
            />
          </EmptyState>
        </ScrollContent>
      );
    }
    if (isOrganizing) {
      return (
        <CatalogOrganizer
          catalogs={catalogs}
          onEdit={editCatalog}
          onDelete={setCatalogToDelete}
        />
      );
    }
    return (
      <>
        <FlatList
          data={catalogs}
          keyExtractor={catalog => catalog.id}
          renderItem={({item}) => renderRow(item)}
          ListFooterComponent={FloatingButtonSpacer}
          contentContainerStyle={[scrollContentStyle, styles.list]}
        />
        <FloatingButton label={t('catalogs.new')} onPress={openNewCatalog} />
      </>
    );
  }

  const organizeButton = (
    <IconButton
      icon={isOrganizing ? 'check' : 'playlist-edit'}
      label={t(isOrganizing ? 'common.done' : 'catalogs.organize')}
      onPress={() => setIsOrganizing(!isOrganizing)}
    />
  );

  return (
    <Screen
      title={t('catalogs.title')}
      action={query.data?.length ? organizeButton : null}>
      <QueryContent query={query}>{renderCatalogs}</QueryContent>
      {catalogToDelete && (
        <DeleteCatalogSheet
          catalog={catalogToDelete}
          otherCatalogs={
            query.data?.filter(({id}) => id !== catalogToDelete.id) ?? []
          }
          onClose={() => setCatalogToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.gap}});
