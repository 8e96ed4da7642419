import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {readInput} from '../../../calculators/readInput';
import {InputBlock} from '../../../components/calculator/InputBlock';
import {updateDivider, type DividerField} from '../../../features/dividerSlice';
import {useAppSelector} from '../../../features/store';
import type {Unit} from '../../../models/units';

const FIELD_UNITS: Record<DividerField, Unit> = {
  vin: 'V',
  vout: 'V',
  r1: 'Ω',
  r2: 'Ω',
  total: 'Ω',
};

/** Returns null while the field is empty or refused. */
export function useDividerValue(field: DividerField): number | null {
  return useAppSelector(
    state =>
      readInput(state.calculators.divider[field], FIELD_UNITS[field]).value,
  );
}

interface DividerInputProps {
  field: DividerField;
  error?: string;
}

export function DividerInput({field, error}: DividerInputProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const text = useAppSelector(state => state.calculators.divider[field]);
  return (
    <InputBlock
      name={t(`divider.fields.${field}`)}
      unit={FIELD_UNITS[field]}
      text={text}
      error={error}
      onChangeText={newText => dispatch(updateDivider({[field]: newText}))}
    />
  );
}
