import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

export function ShortageBadge({
  shortage,
}: {
  shortage: 'low' | 'out';
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.badge, shortage === 'out' && styles.out]}>
      <Icon
        name={shortage === 'out' ? 'alert-octagon' : 'alert'}
        size={13}
        color="textOnFill"
      />
      <AppText variant="small" color="textOnFill">
        {t(`stock.${shortage}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 7,
    backgroundColor: colors.warning,
  },
  out: {backgroundColor: colors.danger},
});
