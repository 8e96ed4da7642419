import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Field, fieldBoxStyle} from './Field';
import {Icon, type IconName} from './Icon';
import type {OptionListProps} from './OptionList';
import {OptionSheet} from './OptionSheet';
import {Touchable} from './Touchable';

interface PickerFieldProps<Value> extends OptionListProps<Value> {
  icon: IconName;
  placeholder?: string;
  error?: string;
  /** Renders a control above the options. */
  renderAction?: (closeSheet: () => void) => ReactNode;
}

export function PickerField<Value>({
  placeholder,
  error,
  renderAction,
  ...sheetProps
}: PickerFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const {label, options, selected} = sheetProps;
  const option = options.find(({value}) => value === selected);
  const text = option?.label ?? placeholder;

  return (
    <>
      <Field label={label} error={error}>
        <Touchable
          label={`${label}: ${text}`}
          onPress={() => setIsOpen(true)}
          style={[fieldBoxStyle, styles.picker, error ? styles.invalid : null]}>
          {option?.leading}
          <View style={styles.text}>
            <AppText
              variant={option ? 'heading' : 'body'}
              color={option ? 'text' : 'secondaryText'}>
              {text}
            </AppText>
            {option?.trailingText ? (
              <AppText variant="small" color="secondaryText">
                {option.trailingText}
              </AppText>
            ) : null}
          </View>
          <Icon name="chevron-down" color="secondaryText" />
        </Touchable>
      </Field>
      {isOpen && (
        <OptionSheet {...sheetProps} onClose={closeSheet}>
          {renderAction?.(closeSheet)}
        </OptionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 6,
    paddingRight: spacing.small,
  },
  text: {flex: 1},
  invalid: {borderColor: colors.danger, borderWidth: 2},
});
