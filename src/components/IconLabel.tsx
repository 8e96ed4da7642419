import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface IconLabelProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

export function IconLabel({
  icon,
  text,
  color = 'secondaryText',
  numberOfLines,
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={15} color={color} />
      </View>
      <AppText variant="caption" color={color} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 5, flexShrink: 1},
  icon: {paddingTop: 1.5},
});
