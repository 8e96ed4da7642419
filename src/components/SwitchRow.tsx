import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its label can be pressed too. */
export function SwitchRow({
  label,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={44}
        color={isOn ? 'accent' : 'raisedBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  label: {flex: 1},
});
