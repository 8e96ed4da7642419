import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DocumentPrompt} from '../../components/DocumentPrompt';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useCatalogs} from '../../hooks/inventoryQueries';
import {usePickedDocument} from '../../hooks/usePickedDocument';
import type {ScreenProps} from '../../models/routes';
import {SPREADSHEET_LIMITS} from '../../models/spreadsheet';
import type {ImportPlan} from '../../services/csv/planImport';
import {ImportSummary} from './components/ImportSummary';
import {SheetLoader} from './components/SheetLoader';

export function SpreadsheetImportScreen({
  navigation,
  route,
}: ScreenProps<'SpreadsheetImport'>): ReactElement {
  const {t} = useTranslation();
  const selection = usePickedDocument(SPREADSHEET_LIMITS.fileBytes);
  const catalogsQuery = useCatalogs();
  const [appliedPlan, setAppliedPlan] = useState<ImportPlan | null>(null);
  const {pickedDocument, pick} = selection;

  function renderStep(): ReactElement {
    if (appliedPlan) {
      return (
        <ImportSummary
          plan={appliedPlan}
          onDone={() => navigation.isFocused() && navigation.goBack()}
        />
      );
    }
    if (!pickedDocument) {
      return (
        <DocumentPrompt
          icon="table-arrow-down"
          title={t('spreadsheet.promptTitle')}
          message={t('spreadsheet.promptMessage')}
          pick={pick}
        />
      );
    }
    return (
      <QueryContent query={catalogsQuery}>
        {catalogs => (
          <SheetLoader
            key={pickedDocument.path}
            file={pickedDocument}
            selection={selection}
            catalogs={catalogs}
            targetCatalog={catalogs.find(
              ({id}) => id === route.params.catalogId,
            )}
            onImported={setAppliedPlan}
          />
        )}
      </QueryContent>
    );
  }

  return <Screen title={t('spreadsheet.importTitle')}>{renderStep()}</Screen>;
}
