import {useState, type ReactElement} from 'react';
import {useController, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LIMITS} from '../models/limits';
import {colors} from '../theme/colors';
import type {ValidationCode} from '../validations/fields';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {Field, fieldBoxStyle} from './Field';

const COUNTER_THRESHOLD = 0.8;

interface FormTextFieldProps<
  Values extends FieldValues,
> extends AppTextInputProps {
  name: FieldPath<Values>;
  /** Shown as a counter. Longer text is refused with a message, never cut. */
  lengthLimit?: number;
}

/** A text field of the surrounding FormProvider. */
export function FormTextField<Values extends FieldValues>({
  name,
  lengthLimit,
  style,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController<Values>({name});
  const [isFocused, setIsFocused] = useState(false);
  const text: string = field.value ?? '';
  const errorCode = fieldState.error?.message as ValidationCode | undefined;
  const isNearLimit =
    lengthLimit !== undefined && text.length > lengthLimit * COUNTER_THRESHOLD;

  return (
    <Field
      label={props.label}
      counter={isNearLimit ? `${text.length} / ${lengthLimit}` : undefined}
      error={
        errorCode &&
        t(`validation.${errorCode}`, {limit: lengthLimit ?? LIMITS.quantity})
      }>
      <AppTextInput
        {...props}
        ref={field.ref}
        value={text}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldBoxStyle,
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          errorCode && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {paddingVertical: 10},
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger, borderWidth: 2},
});
