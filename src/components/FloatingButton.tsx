import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {useToastPosition} from '../hooks/useToastPosition';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {gutterStyle} = useLayout();
  const toast = useToastPosition();
  const bottom =
    toast?.edge === 'bottom'
      ? toast.offset + toast.height + spacing.gap
      : insets.bottom + spacing.gutter;

  return (
    <View style={[styles.anchor, gutterStyle, {bottom}]}>
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Icon name="plus" size={28} color="textOnFill" />
      </Touchable>
    </View>
  );
}

/** Ends a list, so that its last row can scroll clear of the button. */
export function FloatingButtonSpacer(): ReactElement {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  anchor: {position: 'absolute', right: 0, pointerEvents: 'box-none'},
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.floatingButton / 2,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 14px ${colors.scrim}`,
  },
  spacer: {height: sizes.floatingButton + spacing.gutter},
});
