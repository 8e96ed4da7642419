import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {colors, type ColorName} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {ButtonRow} from './ButtonRow';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

const ENTRY_DISTANCE = 80;
const ENTRY_DURATION_MS = 180;

interface SheetProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  cancelLabel?: string;
  confirm?: ButtonProps;
  onClose: () => void;
}

/**
 * Open while mounted. On iOS, never open a second sheet, a picker or the share
 * sheet from one: UIKit silently refuses while a modal is closing.
 */
export function Sheet({
  icon,
  iconColor,
  title,
  subtitle,
  children,
  cancelLabel,
  confirm,
  onClose,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {isNarrow} = useLayout();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const paddingHorizontal = isNarrow ? spacing.gutter : spacing.sheet;

  useEffect(() => {
    Keyboard.dismiss();
    // Reanimated skips this when the system asks for reduced motion.
    offset.set(withTiming(0, {duration: ENTRY_DURATION_MS}));
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      <View style={[styles.scrim, {paddingTop: insets.top + spacing.gutter}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {paddingBottom: insets.bottom + spacing.gutter},
            entryStyle,
          ]}>
          <View style={styles.handle} />
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingHorizontal}]}>
            <View style={styles.header}>
              <IconTile icon={icon} color={iconColor} size={48} />
              <View style={styles.headerText}>
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="caption" color="secondaryText">
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
            </View>
            {children}
          </ScrollView>
          <View style={{paddingHorizontal}}>
            <ButtonRow weights={[1, 4]}>
              <Button
                label={cancelLabel ?? t('common.cancel')}
                onPress={onClose}
              />
              {confirm && <Button variant="primary" {...confirm} />}
            </ButtonRow>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    gap: spacing.gap,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    backgroundColor: colors.background,
    borderColor: colors.cardEdge,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.gap,
    borderRadius: 3,
    backgroundColor: colors.controlBorder,
  },
  content: {gap: spacing.gap, paddingBottom: 4},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  headerText: {flex: 1},
});
