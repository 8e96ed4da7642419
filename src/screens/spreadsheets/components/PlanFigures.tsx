import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FigureStrip} from '../../../components/FigureStrip';
import {IconLabel} from '../../../components/IconLabel';
import {useFormat} from '../../../hooks/useFormat';
import type {ImportPlan} from '../../../services/csv/planImport';
import {SkippedRowsSheet} from './SkippedRowsSheet';

export function PlanFigures({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    newRowCount,
    knownRowCount,
    skippedRows,
    blankQuantityCount,
    movedTextCount,
  } = plan;
  const hasSkippedRows = skippedRows.length > 0;

  return (
    <>
      <FigureStrip
        figures={[
          {label: t('spreadsheet.new'), value: formatCount(newRowCount)},
          {label: t('spreadsheet.known'), value: formatCount(knownRowCount)},
          {
            label: t('spreadsheet.skipped'),
            value: formatCount(skippedRows.length),
            isWarning: hasSkippedRows,
            onPress: hasSkippedRows ? () => setIsSheetOpen(true) : undefined,
          },
        ]}
      />
      {blankQuantityCount > 0 && (
        <IconLabel
          icon="information-outline"
          text={t('spreadsheet.blankQuantities', {count: blankQuantityCount})}
        />
      )}
      {movedTextCount > 0 && (
        <IconLabel
          icon="information-outline"
          text={t('spreadsheet.movedText', {count: movedTextCount})}
        />
      )}
      {isSheetOpen && (
        <SkippedRowsSheet
          skippedRows={skippedRows}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
