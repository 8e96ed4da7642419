import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DividerTarget, ResistorPair} from '../../../calculators/divider';
import {
  findRecommendedPair,
  suggestPairs,
  type PairSource,
} from '../../../calculators/dividerPairs';
import {Field} from '../../../components/Field';
import {OptionList} from '../../../components/OptionList';
import {useOwnedResistances} from '../../../hooks/inventoryQueries';
import {useFormat} from '../../../hooks/useFormat';
import {PairDetails} from './PairDetails';

interface PairSuggestionsProps {
  target: DividerTarget;
  ideal: ResistorPair;
}

/** The pairs worth building, and the details of the selected one. */
export function PairSuggestions({
  target,
  ideal,
}: PairSuggestionsProps): ReactElement {
  const {t} = useTranslation();
  const {formatValue, formatSignedPercent} = useFormat();
  const {data: ownedValues = []} = useOwnedResistances();
  const [selectedSource, setSelectedSource] = useState<PairSource | null>(null);
  const pairs = suggestPairs(target, ideal, ownedValues);
  const selectedPair =
    pairs.find(pair => pair.source === selectedSource) ??
    findRecommendedPair(pairs);

  const options = pairs.map(({source, r1, r2, vout, errorPct}) => ({
    value: source,
    label: `${formatValue(r1, 'Ω')} · ${formatValue(r2, 'Ω')}`,
    detail: t(`divider.sources.${source}`, {total: formatValue(r1 + r2, 'Ω')}),
    trailingText: `${formatValue(vout, 'V')}\n${formatSignedPercent(errorPct)}`,
  }));

  return (
    <>
      <Field
        label={t('divider.suggestions')}
        counter={t('divider.suggestionColumns')}>
        <OptionList
          label={t('divider.suggestions')}
          options={options}
          selected={selectedPair.source}
          onSelect={setSelectedSource}
        />
      </Field>
      <PairDetails vin={target.vin} pair={selectedPair} />
    </>
  );
}
