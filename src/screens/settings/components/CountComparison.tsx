import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/Card';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import type {RecordCounts} from '../../../models/backup';

const TABLES = ['catalogs', 'items', 'movements', 'photos'] as const;
const NAME_WIDTH = 80;

interface CountComparisonProps {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

export function CountComparison({
  currentCounts,
  backupCounts,
}: CountComparisonProps): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormat();
  const {fontScale} = useLayout();
  const nameStyle = [styles.name, {flexBasis: NAME_WIDTH * fontScale}];
  const currentTitle = t('backup.current');
  const backupTitle = t('backup.title');

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={nameStyle} />
        <View style={styles.counts}>
          <AppText
            variant="label"
            color="secondaryText"
            align="right"
            style={styles.count}>
            {currentTitle}
          </AppText>
          <AppText
            variant="label"
            color="accent"
            align="right"
            style={styles.count}>
            {backupTitle}
          </AppText>
        </View>
      </View>
      {TABLES.map(table => {
        const name = t(`backup.tables.${table}`);
        const current = formatCount(currentCounts[table]);
        const inBackup = formatCount(backupCounts[table]);
        return (
          <View
            key={table}
            accessible
            role="group"
            aria-label={`${name}. ${currentTitle}: ${current}. ${backupTitle}: ${inBackup}`}
            style={styles.row}>
            <AppText variant="strong" style={nameStyle}>
              {name}
            </AppText>
            <View style={styles.counts}>
              <AppText
                variant="figure"
                color="secondaryText"
                align="right"
                style={styles.count}>
                {current}
              </AppText>
              <AppText variant="figure" align="right" style={styles.count}>
                {inBackup}
              </AppText>
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  name: {flexGrow: 1},
  counts: {flexDirection: 'row', flexGrow: 1, flexBasis: 170},
  count: {flex: 1},
});
