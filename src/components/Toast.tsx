import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  useSetToast,
  useToastState,
  type ShownToast,
} from '../context/ToastContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useLayout} from '../hooks/useLayout';
import {useToastPosition} from '../hooks/useToastPosition';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

const TOAST_DURATION_MS = 4000;
/** In unscaled dp. With less room, the buttons go below the text. */
const MIN_TEXT_WIDTH = 130;

export function Toast(): ReactElement | null {
  const {t} = useTranslation();
  const {toast, setHeight} = useToastState();
  const setToast = useSetToast();
  const position = useToastPosition();
  const handledToast = useRef<ShownToast | null>(null);
  const {fontScale, gutterStyle, isNarrow} = useLayout();
  // A failed write stays until the user retries or dismisses it.
  const isPersistent = toast?.tone === 'danger' && toast.action !== undefined;
  useAnnouncement(toast && `${toast.partCode ?? ''} ${toast.message}`);

  useEffect(() => {
    if (!toast || isPersistent) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPersistent, setToast, toast]);

  if (!toast || !position) {
    return null;
  }
  const {tone, partCode, message, cause, action} = toast;

  function runAction(): void {
    // The second tap of a double tap arrives before the toast has gone.
    if (handledToast.current !== toast) {
      handledToast.current = toast;
      setToast(null);
      action?.onPress();
    }
  }

  return (
    <View
      style={[styles.anchor, gutterStyle, {[position.edge]: position.offset}]}>
      <View
        role="status"
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={styles.toast}>
        <View style={[styles.statusEdge, {backgroundColor: colors[tone]}]} />
        {!isPersistent && !(isNarrow && action) && (
          <IconTile
            icon={tone === 'success' ? 'check' : 'alert-circle-outline'}
            color={tone}
            size={36}
          />
        )}
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          {partCode ? <AppText variant="code">{partCode}</AppText> : null}
          <AppText>{message}</AppText>
          {cause ? (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={2}
              style={styles.cause}>
              {cause}
            </AppText>
          ) : null}
        </View>
        <View style={styles.actions}>
          {action && (
            <Touchable
              label={action.label}
              onPress={runAction}
              style={styles.action}>
              <AppText variant="button" color="accent">
                {action.label}
              </AppText>
            </Touchable>
          )}
          {isPersistent && (
            <IconButton
              variant="plain"
              icon="close"
              label={t('common.dismiss')}
              onPress={() => setToast(null)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
    minHeight: 62,
    paddingLeft: 17,
    paddingRight: 4,
    paddingVertical: 6,
    overflow: 'hidden',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.textOnFill}`,
  },
  statusEdge: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 5},
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.small,
    minHeight: sizes.touchTarget,
  },
  cause: {width: '100%'},
  actions: {flexDirection: 'row', marginLeft: 'auto', maxWidth: '100%'},
  action: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
  },
});
