import {useKeyboardState} from 'react-native-keyboard-controller';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useToastState} from '../context/ToastContext';
import {sizes, spacing} from '../theme/metrics';

const HEADER_HEIGHT = 68;
/** The floating button moves up above the toast, and must not cover the press either. */
const CLEARANCE = sizes.floatingButton + sizes.touchTarget;

interface ToastPosition {
  edge: 'top' | 'bottom';
  offset: number;
  height: number;
}

/** Puts the toast at the bottom, unless it would cover what was just pressed. */
export function useToastPosition(): ToastPosition | null {
  const {toast, height} = useToastState();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  if (!toast) {
    return null;
  }

  const topOffset = insets.top + HEADER_HEIGHT;
  const bottomOffset = Math.max(keyboardHeight, insets.bottom) + spacing.gutter;
  const distanceToTop = toast.pressY - topOffset - height;
  const distanceToBottom = frame.height - bottomOffset - height - toast.pressY;
  return distanceToBottom < CLEARANCE && distanceToBottom < distanceToTop
    ? {edge: 'top', offset: topOffset, height}
    : {edge: 'bottom', offset: bottomOffset, height};
}
