import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {LIMITS} from '../../../models/limits';
import type {SkippedRow} from '../../../models/spreadsheet';
import {spacing} from '../../../theme/metrics';

interface SkippedRowsSheetProps {
  skippedRows: SkippedRow[];
  onClose: () => void;
}

export function SkippedRowsSheet({
  skippedRows,
  onClose,
}: SkippedRowsSheetProps): ReactElement {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState<number>(LIMITS.pageSize);

  return (
    <Sheet
      icon="alert-outline"
      iconColor="warning"
      title={t('spreadsheet.skippedTitle')}
      subtitle={t('spreadsheet.rowCount', {count: skippedRows.length})}
      cancelLabel={t('common.done')}
      onClose={onClose}>
      <RowGroup>
        {skippedRows
          .slice(0, visibleCount)
          .map(({lineNumber, reason, text}) => (
            <View key={lineNumber} accessible style={styles.row}>
              <AppText variant="label" color="accent">
                {t('spreadsheet.line', {lineNumber})}
              </AppText>
              <AppText variant="strong">
                {t(`spreadsheet.reasons.${reason}`, LIMITS)}
              </AppText>
              <AppText
                variant="caption"
                color="secondaryText"
                numberOfLines={2}>
                {text}
              </AppText>
            </View>
          ))}
      </RowGroup>
      {visibleCount < skippedRows.length && (
        <Button
          icon="chevron-down"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + LIMITS.pageSize)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: 14, paddingVertical: spacing.small},
});
