import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {MissingRecord} from '../../components/MissingRecord';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useCatalogs} from '../../hooks/inventoryQueries';
import type {ScreenProps} from '../../models/routes';
import {CatalogItems} from './components/CatalogItems';
import {CatalogMenuSheet} from './components/CatalogMenuSheet';

export function ItemListScreen({route}: ScreenProps<'ItemList'>): ReactElement {
  const {t} = useTranslation();
  const query = useCatalogs();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const catalog = query.data?.find(({id}) => id === route.params.catalogId);

  return (
    <Screen
      title={catalog?.name ?? t('items.catalog')}
      isUserTitle
      action={
        catalog && (
          <IconButton
            icon="dots-vertical"
            label={t('catalogs.menu', {name: catalog.name})}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }>
      <QueryContent query={query}>
        {() =>
          catalog ? (
            <CatalogItems catalog={catalog} />
          ) : (
            <MissingRecord entity="catalog" />
          )
        }
      </QueryContent>
      {isMenuOpen && catalog && (
        <CatalogMenuSheet
          catalog={catalog}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
