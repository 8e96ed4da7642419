import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

export interface ToastContent {
  tone: 'success' | 'danger';
  partCode?: string;
  message: string;
  cause?: string;
  action?: {label: string; onPress: () => void};
}

export interface ShownToast extends ToastContent {
  /** Where the user last pressed, so that the toast can stay clear of it. */
  pressY: number;
}

interface ToastState {
  toast: ShownToast | null;
  /** The toast's height as last laid out. */
  height: number;
  setHeight: (height: number) => void;
}

/** Replaces the current toast; null hides it. */
type SetToast = (content: ToastContent | null) => void;

// Two contexts, so that showing a toast does not re-render the rows that can.
const ToastStateContext = createContext<ToastState>({
  toast: null,
  height: 0,
  setHeight: () => {},
});
const SetToastContext = createContext<SetToast>(() => {});

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setShownToast] = useState<ShownToast | null>(null);
  const [height, setHeight] = useState(0);
  const pressY = useRef(0);
  const setToast = useCallback<SetToast>(
    content => setShownToast(content && {...content, pressY: pressY.current}),
    [],
  );

  return (
    <SetToastContext value={setToast}>
      <ToastStateContext value={{toast, height, setHeight}}>
        <View
          style={styles.root}
          onStartShouldSetResponderCapture={event => {
            pressY.current = event.nativeEvent.pageY;
            return false;
          }}>
          {children}
        </View>
      </ToastStateContext>
    </SetToastContext>
  );
}

export function useToastState(): ToastState {
  return useContext(ToastStateContext);
}

export function useSetToast(): SetToast {
  return useContext(SetToastContext);
}

const styles = StyleSheet.create({root: {flex: 1}});
