import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {StockHint} from '../../../components/calculator/StockHint';

const COMPONENT_FACTS = {
  resistor: {designator: 'R', unit: 'Ω'},
  capacitor: {designator: 'C', unit: 'F'},
  inductor: {designator: 'L', unit: 'H'},
} as const;

interface InventoryActionsProps {
  component: keyof typeof COMPONENT_FACTS;
  value: number;
  valueText: string;
  toleranceText: string;
}

/** The stock of a decoded part, and a button that adds it as an item. */
export function InventoryActions({
  component,
  value,
  valueText,
  toleranceText,
}: InventoryActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {designator, unit} = COMPONENT_FACTS[component];

  function openItemForm(): void {
    navigation.navigate('ItemForm', {
      partCode: `${designator}-${valueText.replace(' ', '')}`,
      description:
        `${t(`components.${component}`)} ${valueText} ${toleranceText}`.trim(),
    });
  }

  return (
    <>
      <StockHint unit={unit} value={value} />
      <Button
        icon="plus"
        label={t('colorCode.addToInventory')}
        labelSuffix={valueText}
        onPress={openItemForm}
      />
    </>
  );
}
