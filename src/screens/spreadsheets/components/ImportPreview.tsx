import {keepPreviousData, useQueryClient} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {DocumentCard} from '../../../components/DocumentCard';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {ProgressCard} from '../../../components/ProgressCard';
import {ScrollContent} from '../../../components/ScrollContent';
import {SectionTitle} from '../../../components/SectionTitle';
import {useServices} from '../../../context/ServicesContext';
import {useAppSelector} from '../../../features/store';
import {resetInventoryQueries} from '../../../hooks/queryClient';
import {useLongQuery} from '../../../hooks/useLongQuery';
import {useLongTask} from '../../../hooks/useLongTask';
import type {DocumentSelection} from '../../../hooks/usePickedDocument';
import type {Catalog} from '../../../models/inventory';
import type {
  ImportOptions,
  Sheet,
  TextEncoding,
} from '../../../models/spreadsheet';
import type {PickedDocument} from '../../../platform/adapters';
import {applyImport} from '../../../services/csv/applyImport';
import {getDataRows} from '../../../services/csv/guessColumns';
import {planImport, type ImportPlan} from '../../../services/csv/planImport';
import {
  createDefaultOptions,
  suggestCatalogName,
} from '../../../services/csv/readSheet';
import {joinDetails} from '../../../utils/text';
import {ColumnPicker} from './ColumnPicker';
import {ImportChoices} from './ImportChoices';
import {PlanFigures} from './PlanFigures';

export interface ImportSource {
  file: PickedDocument;
  selection: DocumentSelection;
  catalogs: Catalog[];
  /** The catalog that the import was opened from. */
  targetCatalog?: Catalog;
  onImported: (plan: ImportPlan) => void;
}

interface ImportPreviewProps extends ImportSource {
  sheet: Sheet;
  encoding: TextEncoding;
  encodingField: ReactNode;
}

export function ImportPreview({
  file,
  selection,
  catalogs,
  targetCatalog,
  onImported,
  sheet,
  encoding,
  encodingField,
}: ImportPreviewProps): ReactElement {
  const {t} = useTranslation();
  const {database} = useServices();
  const queryClient = useQueryClient();
  const defaultLowStock = useAppSelector(
    state => state.settings.defaultLowStock,
  );
  const suggestedName = suggestCatalogName(file.name);
  const [options, setOptions] = useState(() => {
    const defaults = createDefaultOptions(
      sheet,
      targetCatalog?.name ?? suggestedName,
      defaultLowStock,
    );
    return targetCatalog
      ? {...defaults, columns: {...defaults.columns, catalog: null}}
      : defaults;
  });
  const updateOptions = (changes: Partial<ImportOptions>) =>
    setOptions({...options, ...changes});

  const [planQuery, planProgress] = useLongQuery<ImportPlan>(
    ['importPlan', file.path, encoding, options],
    reportProgress => planImport(database, sheet, options, reportProgress),
    {placeholderData: keepPreviousData},
  );
  const importing = useLongTask(
    (appliedPlan: ImportPlan, reportProgress) =>
      applyImport(database, appliedPlan, reportProgress),
    (_result, appliedPlan) => {
      resetInventoryQueries(queryClient);
      onImported(appliedPlan);
    },
  );

  const hasPartCodeColumn = options.columns.partCode !== null;
  const plan = hasPartCodeColumn ? planQuery.data : undefined;
  const rowCount = plan
    ? plan.newRowCount +
      (options.knownPartAction === 'skip' ? 0 : plan.knownRowCount)
    : 0;
  // While the plan is recomputed, the one on screen is for earlier choices.
  const canImport = rowCount > 0 && !planQuery.isFetching;
  const startImport = () => plan && canImport && importing.run(plan);
  const fileSummary = joinDetails([
    t('spreadsheet.rowCount', {
      count: getDataRows(sheet, options.headerIndex).length,
    }),
    plan ? t('spreadsheet.pieceCount', {count: plan.pieceCount}) : null,
  ]);

  if (importing.isPending) {
    return (
      <ScrollContent>
        <DocumentCard
          name={file.name}
          summary={fileSummary}
          pick={selection.pick}
          disabled
        />
        <ProgressCard
          label={t('spreadsheet.importing')}
          progress={importing.progress}
          onCancel={importing.cancel}
        />
      </ScrollContent>
    );
  }

  function renderFooter(): ReactElement {
    if (planQuery.isFetching && planProgress > 0) {
      return (
        <ProgressCard
          label={t('spreadsheet.comparing')}
          progress={planProgress}
          onCancel={selection.clear}
        />
      );
    }
    return (
      <>
        <ErrorNotice error={planQuery.error} onRetry={planQuery.refetch} />
        <ErrorNotice error={importing.error} onRetry={startImport} />
        <ButtonRow weights={[1, 4]}>
          <Button label={t('common.cancel')} onPress={selection.clear} />
          <Button
            variant="primary"
            label={t('spreadsheet.confirm', {count: rowCount})}
            disabled={!canImport}
            onPress={startImport}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <ScrollContent footer={renderFooter()}>
      <DocumentCard
        name={file.name}
        summary={fileSummary}
        pick={selection.pick}
      />
      {plan && <PlanFigures plan={plan} />}
      {!hasPartCodeColumn && (
        <Notice
          tone="accent"
          title={t('spreadsheet.chooseColumnsTitle')}
          message={t('spreadsheet.chooseColumnsMessage')}
        />
      )}
      <SectionTitle title={t('spreadsheet.columns')} />
      <ColumnPicker sheet={sheet} options={options} onChange={updateOptions} />
      <ImportChoices
        sheet={sheet}
        options={options}
        catalogs={catalogs}
        suggestedName={suggestedName}
        onChange={updateOptions}
      />
      {encodingField}
    </ScrollContent>
  );
}
