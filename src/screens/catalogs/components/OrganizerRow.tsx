import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useLayout} from '../../../hooks/useLayout';
import {colors} from '../../../theme/colors';
import {sizes} from '../../../theme/metrics';

interface OrganizerRowProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  /** The vertical offset that makes room for another row's drag. */
  shift: number;
  onMeasure: (height: number) => void;
  onDrag: (translationY: number) => void;
  onDrop: (translationY: number) => void;
  onStep: (step: -1 | 1) => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function OrganizerRow({
  name,
  isFirst,
  isLast,
  isDragged,
  shift,
  onMeasure,
  onDrag,
  onDrop,
  onStep,
  onEdit,
  onDelete,
}: OrganizerRowProps): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useLayout();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));
  const pan = usePanGesture({
    runOnJS: true,
    // Activates before the scroll view can claim the touch.
    minDistance: 2,
    onUpdate({translationY}) {
      dragOffset.set(translationY);
      onDrag(translationY);
    },
    onDeactivate({translationY, canceled}) {
      dragOffset.set(0);
      onDrop(canceled ? 0 : translationY);
    },
  });

  return (
    <Animated.View
      onLayout={event => onMeasure(event.nativeEvent.layout.height)}
      style={[isDragged && styles.raised, dragStyle]}>
      <Card
        style={[
          styles.card,
          isDragged && styles.draggedCard,
          {transform: [{translateY: shift}]},
        ]}>
        <GestureDetector gesture={pan}>
          <View
            aria-hidden
            collapsable={false}
            testID={`drag-handle-${name}`}
            style={styles.handle}>
            <Icon name="drag-vertical" size={26} color="secondaryText" />
          </View>
        </GestureDetector>
        <View style={styles.content}>
          <AppText
            variant="heading"
            style={[styles.name, isNarrow && styles.fullWidthName]}>
            {name}
          </AppText>
          <View style={styles.buttons}>
            <IconButton
              variant="plain"
              icon="arrow-up"
              label={t('catalogs.moveUp', {name})}
              disabled={isFirst}
              onPress={() => onStep(-1)}
            />
            <IconButton
              variant="plain"
              icon="arrow-down"
              label={t('catalogs.moveDown', {name})}
              disabled={isLast}
              onPress={() => onStep(1)}
            />
            <IconButton
              variant="plain"
              icon="pencil-outline"
              color="accent"
              label={t('catalogs.rename', {name})}
              onPress={onEdit}
            />
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              color="danger"
              label={`${t('common.delete')} ${name}`}
              onPress={onDelete}
            />
          </View>
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  raised: {zIndex: 1},
  card: {flexDirection: 'row'},
  draggedCard: {borderColor: colors.accent},
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  name: {
    flexGrow: 1,
    paddingLeft: 12,
    paddingVertical: 10,
  },
  fullWidthName: {flexBasis: '100%', paddingBottom: 0},
  buttons: {flexDirection: 'row', marginLeft: 'auto'},
});
