import {useWindowDimensions, type ViewStyle} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {sizes, spacing} from '../theme/metrics';

/** The narrowest content, in unscaled dp, that holds two columns. */
const TWO_COLUMN_WIDTH = 320;

interface Layout {
  contentWidth: number;
  fontScale: number;
  /** True on a small phone or with large text, where rows become columns. */
  isNarrow: boolean;
  /** Horizontal padding that applies the gutter and centers on a tablet. */
  gutterStyle: ViewStyle;
  /** For scrolling content: the gutter, and room above the home bar. */
  scrollContentStyle: ViewStyle;
}

export function useLayout(): Layout {
  const {width} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const sideInset = Math.max(insets.left, insets.right) + spacing.gutter;
  const contentWidth = Math.min(width - 2 * sideInset, sizes.maxContentWidth);
  const gutterStyle = {paddingHorizontal: (width - contentWidth) / 2};

  return {
    contentWidth,
    fontScale,
    isNarrow: contentWidth / fontScale < TWO_COLUMN_WIDTH,
    gutterStyle,
    scrollContentStyle: {
      ...gutterStyle,
      flexGrow: 1,
      paddingBottom: insets.bottom + spacing.gutter,
    },
  };
}
