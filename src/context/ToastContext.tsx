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

export interface ActiveToast extends ToastContent {
  /** Where the user last pressed, so that the toast can stay clear of it. */
  pressY: number;
}

/** Replaces the current toast; null hides it. */
type SetToast = (content: ToastContent | null) => void;

// Two contexts, so that showing a toast does not re-render the rows that can.
const ActiveToastContext = createContext<ActiveToast | null>(null);
const SetToastContext = createContext<SetToast>(() => {});

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [activeToast, setActiveToast] = useState<ActiveToast | null>(null);
  const pressY = useRef(0);
  const setToast = useCallback<SetToast>(
    content => setActiveToast(content && {...content, pressY: pressY.current}),
    [],
  );

  return (
    <SetToastContext value={setToast}>
      <ActiveToastContext value={activeToast}>
        <View
          style={styles.root}
          onStartShouldSetResponderCapture={event => {
            pressY.current = event.nativeEvent.pageY;
            return false;
          }}>
          {children}
        </View>
      </ActiveToastContext>
    </SetToastContext>
  );
}

export function useActiveToast(): ActiveToast | null {
  return useContext(ActiveToastContext);
}

export function useSetToast(): SetToast {
  return useContext(SetToastContext);
}

const styles = StyleSheet.create({root: {flex: 1}});
