import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, StyleSheet, type TextInput} from 'react-native';
import {applyPrefixKey} from '../../calculators/applyPrefixKey';
import {
  MAX_INPUT_VALUE,
  MIN_INPUT_VALUE,
  readInput,
} from '../../calculators/readInput';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import type {Unit} from '../../models/units';
import {typography} from '../../theme/typography';
import {AppTextInput} from '../AppTextInput';
import {BlockFrame} from './BlockFrame';
import {usePrefixTarget} from './CalculatorContent';

const MAX_TEXT_LENGTH = 24;
/** As in "888.8 mW". A text field cannot wrap, so longer text is set smaller. */
const MAX_FULL_SIZE_LENGTH = 8;
/** In unscaled dp: two columns in which that text fits at full size. */
const FULL_SIZE_CONTENT_WIDTH = 350;

interface InputBlockProps {
  name: string;
  unit: Unit;
  /** Replaces `unit` in the label. */
  unitLabel?: string;
  text: string;
  onChangeText: (text: string) => void;
  /** A problem that the text alone does not show. */
  error?: string;
  /** Makes this a RESULT block, which typing turns back into an input. */
  result?: {value: number; formula: string};
  accessory?: ReactNode;
}

/** An editable value block that shows how it read its text. */
export function InputBlock({
  name,
  unit,
  unitLabel = unit,
  text,
  onChangeText,
  error,
  result,
  accessory,
}: InputBlockProps): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFormat();
  const {contentWidth, fontScale} = useLayout();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const activatePrefixKeys = usePrefixTarget(prefix =>
    onChangeText(applyPrefixKey(text, prefix)),
  );

  const label = `${name} (${unitLabel})`;
  const {value, problem} = readInput(text, unit);
  const range = {
    minimum: formatValue(MIN_INPUT_VALUE, unit),
    maximum: formatValue(MAX_INPUT_VALUE, unit),
  };
  const resultText = result && formatValue(result.value, unit);
  const shownText = resultText ?? text;
  useAnnouncement(resultText ? `${name}: ${resultText}` : null);

  function handleFocus(): void {
    activatePrefixKeys();
    setIsFocused(true);
    // iOS ignores selectTextOnFocus after a tap, and typing must replace a result.
    if (result && Platform.OS === 'ios') {
      requestAnimationFrame(() =>
        inputRef.current?.setSelection(0, shownText.length),
      );
    }
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.area}>
      <BlockFrame
        kind={result ? 'result' : 'input'}
        label={label}
        caption={value === null ? result?.formula : formatValue(value, unit)}
        error={
          problem
            ? t(`calculator.problems.${problem}`, {name, ...range})
            : error
        }
        isFocused={isFocused}
        accessory={accessory}>
        <AppTextInput
          ref={inputRef}
          label={label}
          value={shownText}
          placeholder="–"
          inputMode="decimal"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus={result !== undefined}
          onChangeText={newText => {
            activatePrefixKeys();
            onChangeText(newText);
          }}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            contentWidth / fontScale < FULL_SIZE_CONTENT_WIDTH &&
              styles.compactInput,
            shownText.length > MAX_FULL_SIZE_LENGTH && styles.longInput,
          ]}
        />
      </BlockFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1},
  compactInput: {fontSize: 23},
  longInput: {fontSize: 17},
  input: {
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    minHeight: 36,
  },
});
