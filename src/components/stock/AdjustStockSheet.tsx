import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../hooks/useAction';
import {useItemQuantity, useStockActions} from '../../hooks/useStock';
import {describeError} from '../../i18n/describeError';
import type {Item, StockMode} from '../../models/inventory';
import {calculateQuantity, isLowStock} from '../../models/stock';
import {AppText} from '../AppText';
import {SegmentedControl} from '../Choices';
import {FieldError} from '../Field';
import {ErrorNotice} from '../Notice';
import {QuantityKeypad} from '../QuantityKeypad';
import {Sheet} from '../Sheet';

const MODES: StockMode[] = ['deduct', 'restock', 'set'];

interface AdjustStockSheetProps {
  item: Item;
  onClose: () => void;
}

function previewAdjustment(
  quantity: number,
  mode: StockMode,
  amount: number,
): {newQuantity?: number; refusal?: unknown} {
  try {
    return {newQuantity: calculateQuantity(quantity, mode, amount)};
  } catch (refusal) {
    return {refusal};
  }
}

export function AdjustStockSheet({
  item,
  onClose,
}: AdjustStockSheetProps): ReactElement {
  const {t} = useTranslation();
  const quantity = useItemQuantity(item);
  const {adjustStock} = useStockActions(item);
  const [mode, setMode] = useState<StockMode>(
    isLowStock(quantity, item.lowStockThreshold) ? 'restock' : 'deduct',
  );
  const [digits, setDigits] = useState('');

  const amount = Number(digits);
  const hasAmount = mode === 'set' ? digits !== '' : amount > 0;
  const {newQuantity, refusal} = hasAmount
    ? previewAdjustment(quantity, mode, amount)
    : {};
  const adjustment = useAction(() => adjustStock(mode, amount), onClose);
  const canConfirm = newQuantity !== undefined && !adjustment.isPending;

  return (
    <Sheet
      icon="tune-variant"
      title={t('stock.adjustTitle')}
      subtitle={`${item.partCode} · ${t('stock.inStock', {quantity})}`}
      confirm={{
        label: hasAmount
          ? t(`stock.confirm.${mode}`, {amount})
          : t(`stock.modes.${mode}`),
        disabled: !canConfirm,
        onPress: adjustment.run,
      }}
      onClose={onClose}>
      <ErrorNotice
        error={canConfirm ? adjustment.error : null}
        onRetry={adjustment.retry}
      />
      <SegmentedControl
        label={t('stock.modeLabel')}
        options={MODES.map(value => ({
          value,
          label: t(`stock.modes.${value}`),
        }))}
        selected={mode}
        onSelect={setMode}
      />
      <QuantityKeypad
        label={t('stock.amount')}
        digits={digits}
        onChange={setDigits}>
        {refusal ? (
          <FieldError message={describeError(refusal, t).message} />
        ) : (
          <AppText color="secondaryText" align="center">
            {hasAmount
              ? t('stock.preview', {quantity, newQuantity})
              : t(`stock.prompts.${mode}`)}
          </AppText>
        )}
      </QuantityKeypad>
    </Sheet>
  );
}
