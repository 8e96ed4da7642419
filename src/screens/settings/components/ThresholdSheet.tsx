import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ErrorNotice} from '../../../components/Notice';
import {QuantityKeypad} from '../../../components/QuantityKeypad';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../hooks/useAction';
import {quantityTextSchema} from '../../../validations/fields';

interface ThresholdSheetProps {
  threshold: number | null;
  onClose: () => void;
}

export function ThresholdSheet({
  threshold,
  onClose,
}: ThresholdSheetProps): ReactElement {
  const {t} = useTranslation();
  const {saveSettings} = useServices();
  const [digits, setDigits] = useState(String(threshold ?? ''));
  const quantity = quantityTextSchema.parse(digits);
  const save = useAction(
    () => saveSettings({defaultLowStock: quantity}),
    onClose,
  );

  return (
    <Sheet
      icon="alert-outline"
      iconColor="warning"
      title={t('settings.threshold')}
      subtitle={t('settings.thresholdHint')}
      confirm={{
        label: t('common.save'),
        disabled: save.isPending,
        onPress: save.run,
      }}
      onClose={onClose}>
      <ErrorNotice error={save.error} onRetry={save.retry} />
      <QuantityKeypad
        label={t('settings.threshold')}
        digits={digits}
        onChange={setDigits}>
        <AppText color="secondaryText" align="center">
          {quantity === null
            ? t('settings.neverLow')
            : t('settings.lowAt', {quantity})}
        </AppText>
      </QuantityKeypad>
    </Sheet>
  );
}
