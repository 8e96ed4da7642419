import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {SegmentedControl} from '../../../components/Choices';
import {Field} from '../../../components/Field';
import {ErrorNotice} from '../../../components/Notice';
import {OptionList} from '../../../components/OptionList';
import {ProgressCard} from '../../../components/ProgressCard';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useLongWrite} from '../../../hooks/useWrite';
import type {CountedCatalog} from '../../../models/inventory';
import {deleteCatalog} from '../../../services/inventoryWrites';

interface DeleteCatalogSheetProps {
  catalog: CountedCatalog;
  otherCatalogs: CountedCatalog[];
  onClose: () => void;
}

export function DeleteCatalogSheet({
  catalog,
  otherCatalogs,
  onClose,
}: DeleteCatalogSheetProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const count = catalog.itemCount;
  const canMove = count > 0 && otherCatalogs.length > 0;
  const [movesItems, setMovesItems] = useState(canMove);
  const [targetId, setTargetId] = useState(otherCatalogs[0]?.id);
  const deletion = useLongWrite(
    (_: void, reportProgress) =>
      deleteCatalog(
        services,
        catalog.id,
        movesItems ? targetId : null,
        reportProgress,
      ),
    onClose,
  );

  return (
    <Sheet
      icon="trash-can-outline"
      iconColor="danger"
      title={t('catalogs.deleteTitle')}
      subtitle={`${catalog.name} · ${t('items.count', {count})}`}
      confirm={{
        label: t(movesItems ? 'catalogs.moveAndDelete' : 'common.delete'),
        variant: 'danger',
        disabled: deletion.isPending,
        onPress: deletion.run,
      }}
      onClose={onClose}>
      {deletion.isProgressVisible ? (
        <ProgressCard
          label={t(
            movesItems ? 'catalogs.movingItems' : 'catalogs.deletingItems',
          )}
          progress={deletion.progress}
        />
      ) : (
        <>
          <ErrorNotice error={deletion.error} onRetry={deletion.retry} />
          {canMove && (
            <SegmentedControl
              label={t('catalogs.itemsChoice')}
              options={[
                {value: true, label: t('catalogs.moveItems')},
                {value: false, label: t('catalogs.deleteItems')},
              ]}
              selected={movesItems}
              onSelect={setMovesItems}
            />
          )}
          {movesItems ? (
            <Field label={t('catalogs.moveTo')}>
              <OptionList
                label={t('catalogs.moveTo')}
                options={otherCatalogs.map(({id, name}) => ({
                  value: id,
                  label: name,
                }))}
                selected={targetId}
                onSelect={setTargetId}
              />
            </Field>
          ) : (
            <AppText color="secondaryText">
              {t('catalogs.deleteWarning', {count})}
            </AppText>
          )}
        </>
      )}
    </Sheet>
  );
}
