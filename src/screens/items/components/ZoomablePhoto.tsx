import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {Photo} from '../../../components/Photo';
import type {PhotoFile} from '../../../models/inventory';
import {colors} from '../../../theme/colors';
import {spacing} from '../../../theme/metrics';

const MAX_SCALE = 8;
const BUTTON_ZOOM_FACTOR = 2;

interface ZoomablePhotoProps {
  photo: PhotoFile;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

/** Limits an unscaled offset, so that the photo's edge stays outside the viewport. */
function limitOffset(
  offset: number,
  photoLength: number,
  viewportLength: number,
  scale: number,
): number {
  'worklet';
  const limit = Math.max((photoLength - viewportLength / scale) / 2, 0);
  return clamp(offset, -limit, limit);
}

export function ZoomablePhoto({
  photo,
  hasPrevious,
  hasNext,
  onStep,
}: ZoomablePhotoProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const fitScale = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height,
  );
  const width = photo.width * fitScale;
  const height = photo.height * fitScale;

  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      offsetX.set(
        limitOffset(
          offsetX.get() + event.changeX / scale.get(),
          width,
          viewport.width,
          scale.get(),
        ),
      );
      offsetY.set(
        limitOffset(
          offsetY.get() + event.changeY / scale.get(),
          height,
          viewport.height,
          scale.get(),
        ),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: scale.get()},
      {
        translateX: limitOffset(
          offsetX.get(),
          width,
          viewport.width,
          scale.get(),
        ),
      },
      {
        translateY: limitOffset(
          offsetY.get(),
          height,
          viewport.height,
          scale.get(),
        ),
      },
    ],
  }));

  function zoomBy(factor: number): void {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({nativeEvent: {layout}}) =>
            setViewport({width: layout.width, height: layout.height})
          }
          style={styles.viewport}>
          <Animated.View style={zoomStyle}>
            <Photo
              fileUri={photo.fileUri}
              width={width}
              height={height}
              resizeMode="contain"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        style={[styles.toolbar, {paddingBottom: insets.bottom + spacing.gap}]}>
        <IconButton
          icon="arrow-left"
          label={t('photos.previous')}
          disabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="magnify-minus-outline"
          label={t('photos.zoomOut')}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('photos.zoomIn')}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="arrow-right"
          label={t('photos.next')}
          disabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.textOnFill,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingTop: spacing.gap,
  },
});
