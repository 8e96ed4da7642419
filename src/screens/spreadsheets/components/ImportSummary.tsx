import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FactList} from '../../../components/FactList';
import {Notice} from '../../../components/Notice';
import {ScrollContent} from '../../../components/ScrollContent';
import {useFormat} from '../../../hooks/useFormat';
import type {ImportPlan} from '../../../services/csv/planImport';
import {PlanFigures} from './PlanFigures';

interface ImportSummaryProps {
  plan: ImportPlan;
  onDone: () => void;
}

export function ImportSummary({
  plan,
  onDone,
}: ImportSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormat();
  return (
    <ScrollContent
      footer={
        <Button
          variant="primary"
          icon="check"
          label={t('common.done')}
          onPress={onDone}
        />
      }>
      <Notice
        tone="success"
        title={t('spreadsheet.imported')}
        message={t('spreadsheet.pieceCount', {count: plan.pieceCount})}
      />
      <FactList
        facts={[
          {
            label: t('spreadsheet.createdItems'),
            value: formatCount(plan.newParts.length),
          },
          {
            label: t('spreadsheet.updatedItems'),
            value: formatCount(plan.adjustments.length),
          },
        ]}
      />
      <PlanFigures plan={plan} />
    </ScrollContent>
  );
}
