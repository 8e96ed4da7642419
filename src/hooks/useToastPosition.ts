import {useKeyboardState} from 'react-native-keyboard-controller';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useActiveToast} from '../context/ToastContext';
import {spacing} from '../theme/metrics';
import {useLayout} from './useLayout';

const HEADER_HEIGHT = 68;
/** A toast with its margin, in unscaled dp. */
const TOAST_HEIGHT = 84;

interface ToastPosition {
  edge: 'top' | 'bottom';
  offset: number;
  height: number;
}

/** Puts the toast at the bottom, unless it would cover what was just pressed. */
export function useToastPosition(): ToastPosition | null {
  const toast = useActiveToast();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {fontScale} = useLayout();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  if (!toast) {
    return null;
  }

  const height = TOAST_HEIGHT * fontScale;
  const bottomOffset = Math.max(keyboardHeight, insets.bottom) + spacing.gutter;
  // Twice the height, because the floating button moves up above the toast.
  const isPressCovered =
    toast.pressY > frame.height - bottomOffset - 2 * height &&
    toast.pressY > frame.height / 3;
  return isPressCovered
    ? {edge: 'top', offset: insets.top + HEADER_HEIGHT, height}
    : {edge: 'bottom', offset: bottomOffset, height};
}
