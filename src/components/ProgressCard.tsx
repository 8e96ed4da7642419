import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {PaddedCard} from './Card';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Omitted inside a sheet, which has its own Cancel button. */
  onCancel?: () => void;
}

export function ProgressCard({
  label,
  progress,
  onCancel,
}: ProgressCardProps): ReactElement {
  const {t} = useTranslation();
  const percent = Math.round(progress * 100);
  useAnnouncement(label);

  return (
    <PaddedCard style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="heading" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="figure"
          color="secondaryText">{`${percent}%`}</AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      {onCancel && <Button label={t('common.cancel')} onPress={onCancel} />}
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
  label: {flex: 1},
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  fill: {height: '100%', backgroundColor: colors.accent},
});
