import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Photo} from '../../../components/Photo';
import {Touchable} from '../../../components/Touchable';
import {useLayout} from '../../../hooks/useLayout';
import type {PhotoFile} from '../../../models/inventory';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

const HEIGHT_TO_WIDTH = 0.5;

interface PhotoCarouselProps {
  photos: PhotoFile[];
  onOpen: (photoIndex: number) => void;
}

export function PhotoCarousel({
  photos,
  onOpen,
}: PhotoCarouselProps): ReactElement {
  const {t} = useTranslation();
  const {contentWidth} = useLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const total = photos.length;

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setPageIndex(
            Math.round(event.nativeEvent.contentOffset.x / contentWidth),
          )
        }>
        {photos.map(({fileUri}, index) => (
          <Touchable
            key={fileUri}
            label={t('photos.open', {number: index + 1, total})}
            onPress={() => onOpen(index)}>
            <Photo
              fileUri={fileUri}
              width={contentWidth}
              height={contentWidth * HEIGHT_TO_WIDTH}
            />
          </Touchable>
        ))}
      </ScrollView>
      <View aria-hidden style={styles.counter}>
        <AppText variant="small">{`${Math.min(Math.max(pageIndex + 1, 1), total)} / ${total}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radii.card, overflow: 'hidden'},
  counter: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: 5,
    borderRadius: radii.card,
    backgroundColor: colors.textOnFill,
    pointerEvents: 'none',
  },
});
