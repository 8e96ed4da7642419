import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, Modal, Pressable, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';

const ENTRY_DISTANCE = 80;
const DISMISS_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;

interface SheetFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The modal panel of a sheet. The scrim, Back and dragging the handle down close it. */
export function SheetFrame({
  label,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const pan = usePanGesture({
    runOnJS: true,
    onUpdate: ({translationY}) => offset.set(Math.max(translationY, 0)),
    onDeactivate({translationY, canceled}) {
      if (!canceled && translationY > DISMISS_DISTANCE) {
        onClose();
      } else {
        offset.set(withTiming(0, {duration: SLIDE_DURATION_MS}));
      }
    },
  });

  useEffect(() => {
    Keyboard.dismiss();
    // Reanimated skips this when the system asks for reduced motion.
    offset.set(withTiming(0, {duration: SLIDE_DURATION_MS}));
  }, [offset]);

  // On Android, a modal is a window of its own and needs its own gesture root.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}>
      <GestureHandlerRootView
        style={[styles.scrim, {paddingTop: insets.top + spacing.gutter}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {paddingBottom: insets.bottom + spacing.gutter},
            slideStyle,
          ]}>
          <GestureDetector gesture={pan}>
            <View
              aria-hidden
              collapsable={false}
              testID="sheet-handle"
              style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </GestureHandlerRootView>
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
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    backgroundColor: colors.background,
    borderColor: colors.cardEdge,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handleArea: {alignItems: 'center', paddingVertical: spacing.gap},
  handle: {
    width: 40,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.controlBorder,
  },
});
