import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {AppText} from '../AppText';
import {FieldError} from '../Field';
import {Icon} from '../Icon';

const KINDS = {
  input: {icon: 'pencil-outline', color: 'input', fill: colors.card},
  result: {icon: 'equal', color: 'success', fill: colors.resultCard},
} as const;

interface BlockFrameProps {
  kind: keyof typeof KINDS;
  label: string;
  /** How the text was read, or the formula. */
  caption?: string;
  error?: string;
  isFocused?: boolean;
  /** A control in the top corner. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The bordered block that holds every calculator input and result. */
export function BlockFrame({
  kind,
  label,
  caption,
  error,
  isFocused,
  accessory,
  children,
}: BlockFrameProps): ReactElement {
  const {t} = useTranslation();
  const {icon, color, fill} = KINDS[kind];
  const kindLabel = t(`calculator.${kind}`);
  const borderColor = colors[error ? 'danger' : color];

  return (
    <View
      role="group"
      aria-label={`${kindLabel}: ${label}`}
      style={[
        styles.block,
        {borderColor, backgroundColor: fill},
        isFocused && {boxShadow: `0 0 0 2px ${borderColor}`},
      ]}>
      <View style={styles.kind}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="label" color={color}>
          {kindLabel}
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {caption}
        </AppText>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  kind: {flexDirection: 'row', alignItems: 'center', gap: 5, marginBottom: 3},
  caption: {minHeight: 18},
  accessory: {position: 'absolute', top: 0, right: 0},
});
