import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../models/limits';
import {spacing} from '../theme/metrics';
import {fonts} from '../theme/typography';
import {AppTextInput} from './AppTextInput';
import {Key} from './Key';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_DIGIT_COUNT = String(LIMITS.quantity).length;

interface QuantityKeypadProps {
  label: string;
  /** Only digits; empty when nothing is entered. */
  digits: string;
  onChange: (digits: string) => void;
  /** Appears between the number and the keys. */
  children: ReactNode;
}

/** Enters a count inside a sheet, where the system keyboard would cover the buttons. */
export function QuantityKeypad({
  label,
  digits,
  onChange,
  children,
}: QuantityKeypadProps): ReactElement {
  const {t} = useTranslation();

  function changeDigits(text: string): void {
    const nextDigits = text.replace(/^0+(?=\d)/, '');
    if (/^\d*$/.test(nextDigits) && nextDigits.length <= MAX_DIGIT_COUNT) {
      onChange(nextDigits);
    }
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Key
        key={digit}
        label={digit}
        text={digit}
        onPress={() => changeDigits(digits + digit)}
      />
    );
  }

  return (
    <View style={styles.keypad}>
      <View>
        <AppTextInput
          label={label}
          value={digits}
          placeholder="–"
          inputMode="numeric"
          showSoftInputOnFocus={false}
          onChangeText={changeDigits}
          style={styles.display}
        />
        <View style={styles.message}>{children}</View>
      </View>
      {DIGIT_ROWS.map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key
          label={t('common.clearKey')}
          text="C"
          onPress={() => onChange('')}
        />
        {renderDigitKey('0')}
        <Key
          label={t('common.deleteDigit')}
          icon="backspace-outline"
          onPress={() => onChange(digits.slice(0, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {gap: spacing.small},
  display: {
    minHeight: 54,
    fontFamily: fonts.extraBold,
    fontSize: 40,
    textAlign: 'center',
  },
  message: {minHeight: 24, alignItems: 'center'},
  row: {flexDirection: 'row', gap: spacing.small},
});
