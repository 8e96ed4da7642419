import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {AppTextInput} from './AppTextInput';
import {fieldBoxStyle} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  text,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[fieldBoxStyle, styles.box, isFocused && styles.focused]}>
      <Icon name="magnify" color={isFocused ? 'accent' : 'secondaryText'} />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        label={label}
        placeholder={label}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="secondaryText"
          label={t('common.clearText')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingRight: 0,
  },
  focused: {borderColor: colors.accent},
  input: {flex: 1, minHeight: sizes.touchTarget},
});
