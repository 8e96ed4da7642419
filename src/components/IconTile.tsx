import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getTint, type ColorName} from '../theme/colors';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({
  icon,
  color = 'accent',
  size = 40,
}: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: getTint(color),
        },
      ]}>
      <Icon name={icon} color={color} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
