import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {Key} from '../Key';
import {ScrollContent} from '../ScrollContent';

const PREFIX_SYMBOLS = {
  pico: 'p',
  nano: 'n',
  micro: 'µ',
  milli: 'm',
  kilo: 'k',
  mega: 'M',
};
export type PrefixName = keyof typeof PREFIX_SYMBOLS;
const DEFAULT_PREFIXES: PrefixName[] = ['micro', 'milli', 'kilo', 'mega'];

type PrefixHandler = (prefix: string) => void;
type PrefixTarget = RefObject<PrefixHandler | null>;

const SetPrefixTargetContext = createContext<(target: PrefixTarget) => void>(
  () => {},
);

/** Returns a function that directs the prefix keys to `onPrefix`. */
export function usePrefixTarget(onPrefix: PrefixHandler): () => void {
  const setTarget = useContext(SetPrefixTargetContext);
  const target = useRef<PrefixHandler | null>(null);
  useEffect(() => {
    target.current = onPrefix;
    return () => {
      target.current = null;
    };
  }, [onPrefix]);
  return () => setTarget(target);
}

interface CalculatorContentProps {
  prefixes?: PrefixName[];
  children: ReactNode;
}

/** Adds the prefix keys that a number pad lacks. They act on the last used block. */
export function CalculatorContent({
  prefixes = DEFAULT_PREFIXES,
  children,
}: CalculatorContentProps): ReactElement {
  const {t} = useTranslation();
  const [target, setTarget] = useState<PrefixTarget | null>(null);

  const keys = (
    <View style={styles.keys}>
      {prefixes.map(name => {
        const symbol = PREFIX_SYMBOLS[name];
        return (
          <Key
            key={name}
            text={symbol}
            label={`${symbol}, ${t(`calculator.prefixes.${name}`)}`}
            disabled={!target}
            onPress={() => target?.current?.(symbol)}
          />
        );
      })}
    </View>
  );

  return (
    <SetPrefixTargetContext value={setTarget}>
      <ScrollContent footer={prefixes.length > 0 && keys}>
        <View style={styles.blocks}>{children}</View>
      </ScrollContent>
    </SetPrefixTargetContext>
  );
}

const styles = StyleSheet.create({
  // Blocks grow to match their row, and must not grow to fill the screen.
  blocks: {gap: spacing.gap},
  keys: {flexDirection: 'row', gap: spacing.small},
});
