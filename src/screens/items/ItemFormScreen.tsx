import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecord} from '../../components/MissingRecord';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../features/store';
import {useCatalogs, useItem} from '../../hooks/inventoryQueries';
import {useItemDraft} from '../../hooks/useItemDraft';
import type {Catalog, DetailedItem} from '../../models/inventory';
import type {ScreenProps} from '../../models/routes';
import {ItemForm} from './components/ItemForm';
import {
  createBlankValues,
  createDuplicateValues,
  createEditValues,
} from './components/itemFormValues';

export function ItemFormScreen({
  route: {params},
}: ScreenProps<'ItemForm'>): ReactElement {
  const {t} = useTranslation();
  const defaultLowStock = useAppSelector(
    state => state.settings.defaultLowStock,
  );
  const catalogsQuery = useCatalogs();
  const itemQuery = useItem(params.itemId ?? params.sourceItemId ?? null);
  const {data: draft} = useItemDraft();

  function renderForm(
    catalogs: Catalog[],
    item: DetailedItem | null,
  ): ReactElement {
    // The draft of an item that no longer exists continues as a new item.
    if (params.itemId && !item && !params.resumesDraft) {
      return <MissingRecord entity="item" />;
    }
    const editedItem = params.itemId ? item : null;
    const createItemValues = editedItem
      ? createEditValues
      : createDuplicateValues;
    return (
      <ItemForm
        itemId={editedItem?.id ?? null}
        catalogs={catalogs}
        initialValues={
          item
            ? createItemValues(item)
            : createBlankValues(params, catalogs, defaultLowStock)
        }
        draftValues={params.resumesDraft ? draft?.values : undefined}
        createdCatalogId={params.createdCatalogId}
      />
    );
  }

  return (
    <Screen title={t(params.itemId ? 'items.edit' : 'items.new')}>
      <QueryContent query={catalogsQuery}>
        {catalogs => (
          <QueryContent query={itemQuery}>
            {item => renderForm(catalogs, item)}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
