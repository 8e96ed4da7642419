import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {getSlashName, type AwgRow} from '../../../calculators/wireGauge';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {IconLabel} from '../../../components/IconLabel';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {colors} from '../../../theme/colors';
import {radii, sizes, spacing} from '../../../theme/metrics';
import {CURRENT_ICONS, formatGauge} from './gaugeText';

/** In unscaled dp. With larger text, the table scrolls sideways. */
const MIN_TABLE_WIDTH = 312;
/** On the narrowest phones, the table takes this much of each gutter. */
const MAX_OVERHANG = 12;

function ColumnTitle({
  title,
  unit,
  icon,
}: {
  title: string;
  unit: string;
  icon?: IconName;
}): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={20} color="accent" />}
      <AppText variant="small" align="right">
        {title}
      </AppText>
      <AppText variant="small" color="secondaryText">
        {unit}
      </AppText>
    </>
  );
}

function TableHeader(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.row, styles.header]}>
      <AppText variant="small" style={styles.gauge}>
        AWG
      </AppText>
      <View style={[styles.cell, styles.diameter]}>
        <ColumnTitle title={t('awg.diameter')} unit="mm / in" />
      </View>
      <View style={[styles.cell, styles.area]}>
        <ColumnTitle title={t('awg.area')} unit="mm²" />
      </View>
      <View style={[styles.cell, styles.chassis]}>
        <ColumnTitle
          title={t('awg.chassis')}
          unit="A"
          icon={CURRENT_ICONS.chassis}
        />
      </View>
      <View style={[styles.cell, styles.transmission]}>
        <ColumnTitle
          title={t('awg.transmission')}
          unit="A"
          icon={CURRENT_ICONS.transmission}
        />
      </View>
    </View>
  );
}

function TableRow({
  row,
  isLast,
  onPress,
}: {
  row: AwgRow;
  isLast: boolean;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormat();
  const text = formatGauge(row, language);
  const slashName = getSlashName(row.awg);

  return (
    <Touchable
      label={t('awg.rowLabel', text)}
      onPress={onPress}
      style={[styles.row, isLast && styles.lastRow]}>
      <View style={styles.gauge}>
        <AppText variant="figure" color="accent">
          {row.awg}
        </AppText>
        {slashName ? (
          <AppText variant="small" color="secondaryText">
            {slashName}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.cell, styles.diameter]}>
        <AppText variant="caption">{text.diameterMm}</AppText>
        <AppText variant="caption" color="secondaryText">
          {text.diameterIn}
        </AppText>
      </View>
      <AppText variant="caption" align="right" style={styles.area}>
        {text.areaMm2}
      </AppText>
      <AppText variant="figure" align="right" style={styles.chassis}>
        {text.chassisAmps}
      </AppText>
      <AppText variant="figure" align="right" style={styles.transmission}>
        {text.transmissionAmps}
      </AppText>
    </Touchable>
  );
}

interface GaugeTableProps {
  rows: AwgRow[];
  onOpen: (awg: string) => void;
}

export function GaugeTable({rows, onOpen}: GaugeTableProps): ReactElement {
  const {t} = useTranslation();
  const {contentWidth, fontScale, scrollContentStyle} = useLayout();
  const width = Math.max(contentWidth, MIN_TABLE_WIDTH * fontScale);
  const rowWidth = {
    width,
    marginHorizontal: -Math.min((width - contentWidth) / 2, MAX_OVERHANG),
  };

  return (
    <ScrollView horizontal bounces={false} keyboardShouldPersistTaps="handled">
      <ScrollView
        nestedScrollEnabled
        stickyHeaderIndices={[1]}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={scrollContentStyle}>
        <View style={[styles.note, {width: contentWidth}]}>
          <IconLabel icon="information-outline" text={t('awg.note')} />
        </View>
        <View style={[styles.headerBackground, rowWidth]}>
          <TableHeader />
        </View>
        <View style={rowWidth}>
          {rows.map((row, index) => (
            <TableRow
              key={row.awg}
              row={row}
              isLast={index === rows.length - 1}
              onPress={() => onOpen(row.awg)}
            />
          ))}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  note: {paddingBottom: spacing.gap},
  headerBackground: {backgroundColor: colors.background},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.small,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  header: {
    alignItems: 'flex-end',
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  lastRow: {
    borderBottomColor: colors.cardEdge,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  cell: {alignItems: 'flex-end'},
  gauge: {width: '13%'},
  diameter: {width: '20%'},
  area: {width: '20%'},
  chassis: {width: '19%', paddingLeft: 6},
  transmission: {width: '28%', paddingLeft: 6},
});
