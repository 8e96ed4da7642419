import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import type {Catalog} from '../../../models/inventory';

interface CatalogMenuSheetProps {
  catalog: Catalog;
  onClose: () => void;
}

export function CatalogMenuSheet({
  catalog,
  onClose,
}: CatalogMenuSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function openScreen(
    route: 'CatalogForm' | 'SpreadsheetImport' | 'SpreadsheetExport',
  ): void {
    onClose();
    navigation.navigate(route, {catalogId: catalog.id});
  }

  return (
    <Sheet
      icon="archive-outline"
      title={catalog.name}
      subtitle={catalog.locationLabel ?? undefined}
      onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title={t('catalogs.edit')}
          onPress={() => openScreen('CatalogForm')}
        />
        <ListRow
          icon="table-arrow-down"
          title={t('spreadsheet.import')}
          onPress={() => openScreen('SpreadsheetImport')}
        />
        <ListRow
          icon="table-arrow-up"
          title={t('spreadsheet.export')}
          onPress={() => openScreen('SpreadsheetExport')}
        />
      </RowGroup>
    </Sheet>
  );
}
