import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';

/** Room below the caret for the field's error or reading, in unscaled dp. */
const FIELD_MESSAGE_HEIGHT = 64;

interface ScrollContentProps {
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollContent({
  children,
  footer,
  ref,
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {fontScale, gutterStyle, scrollContentStyle} = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={
          (footer ? footerHeight : 0) + FIELD_MESSAGE_HEIGHT * fontScale
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[scrollContentStyle, styles.content]}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{opened: insets.bottom}}
          style={[styles.footer, {paddingBottom: insets.bottom}]}>
          <View
            style={[styles.footerContent, gutterStyle]}
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gap},
  footer: {
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footerContent: {gap: spacing.gap, paddingVertical: spacing.gap},
});
