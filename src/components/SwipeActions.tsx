import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useLayout} from '../hooks/useLayout';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ACTION_PADDING = 40;
const LABEL_WIDTH = 40;

interface SwipeActionsProps {
  /** The row's record, for the buttons' accessible names. */
  name: string;
  onEdit: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals Edit and Delete behind a row. The screen offers both visibly too. */
export function SwipeActions({
  name,
  onEdit,
  onDelete,
  children,
}: SwipeActionsProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useLayout();
  const [isRevealed, setIsRevealed] = useState(false);
  const actions = [
    {
      label: t('common.edit'),
      icon: 'pencil-outline',
      fill: colors.accent,
      onPress: onEdit,
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      fill: colors.danger,
      onPress: onDelete,
    },
  ] as const;

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    // The container keeps its width while empty, because the swipe measures it.
    return (
      <View
        style={[
          styles.actions,
          {width: 2 * (ACTION_PADDING + LABEL_WIDTH * fontScale)},
        ]}>
        {isRevealed &&
          actions.map(({label, icon, fill, onPress}) => (
            <Touchable
              key={icon}
              label={`${label} ${name}`}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              style={[styles.action, {backgroundColor: fill}]}>
              <Icon name={icon} color="textOnFill" />
              <AppText variant="small" color="textOnFill">
                {label}
              </AppText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderActions(swipeable)
      }>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingLeft: spacing.small,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
});
