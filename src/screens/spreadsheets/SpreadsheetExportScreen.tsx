import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {IconLabel} from '../../components/IconLabel';
import {ErrorNotice} from '../../components/Notice';
import {OptionList} from '../../components/OptionList';
import {ProgressCard} from '../../components/ProgressCard';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {useCatalogs, useSummary} from '../../hooks/inventoryQueries';
import {useAction} from '../../hooks/useAction';
import {useFormat} from '../../hooks/useFormat';
import {useLongTask} from '../../hooks/useLongTask';
import type {ScreenProps} from '../../models/routes';
import {CSV_MIME_TYPE, exportCsv} from '../../services/csv/exportCsv';

export function SpreadsheetExportScreen({
  route: {params},
}: ScreenProps<'SpreadsheetExport'>): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormat();
  const services = useServices();
  const catalogsQuery = useCatalogs();
  const summaryQuery = useSummary();
  // 'all', 'lowStock' or a catalog's id.
  const [selected, setSelected] = useState(
    params.catalogId ?? (params.isLowStock ? 'lowStock' : 'all'),
  );

  const sharing = useAction((path: string) =>
    services.shareSheet.shareFile(path, CSV_MIME_TYPE),
  );
  const writing = useLongTask((_: void, reportProgress) => {
    const scope =
      selected === 'all' || selected === 'lowStock'
        ? selected
        : {catalogId: selected};
    return exportCsv(services, scope, language, reportProgress);
  }, sharing.run);

  const footer = writing.isPending ? (
    <ProgressCard
      label={t('spreadsheet.exporting')}
      progress={writing.progress}
      onCancel={writing.cancel}
    />
  ) : (
    <>
      <ErrorNotice
        error={writing.error ?? sharing.error}
        onRetry={writing.run}
      />
      <Button
        variant="primary"
        icon="share-variant-outline"
        label={t('spreadsheet.share')}
        onPress={writing.run}
      />
    </>
  );

  function createOption(value: string, label: string, count: number) {
    return {value, label, detail: t('items.count', {count})};
  }

  return (
    <Screen title={t('spreadsheet.export')}>
      <QueryContent query={summaryQuery}>
        {({itemCount, lowStockCount}) => (
          <ScrollContent footer={footer}>
            <IconLabel
              icon="information-outline"
              text={t('spreadsheet.exportNote')}
            />
            <QueryContent query={catalogsQuery} isInline>
              {catalogs => (
                <Field label={t('spreadsheet.scope')}>
                  <OptionList
                    label={t('spreadsheet.scope')}
                    options={[
                      createOption(
                        'all',
                        t('spreadsheet.wholeInventory'),
                        itemCount,
                      ),
                      createOption(
                        'lowStock',
                        t('lowStock.title'),
                        lowStockCount,
                      ),
                      ...catalogs.map(catalog =>
                        createOption(
                          catalog.id,
                          catalog.name,
                          catalog.itemCount,
                        ),
                      ),
                    ]}
                    selected={selected}
                    onSelect={setSelected}
                  />
                </Field>
              )}
            </QueryContent>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
