import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import type {Option} from '../../../components/OptionList';
import {OptionSheet} from '../../../components/OptionSheet';
import {Touchable} from '../../../components/Touchable';
import {useLayout} from '../../../hooks/useLayout';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportOptions,
  type Sheet,
} from '../../../models/spreadsheet';
import {getDataRows, getHeaders} from '../../../services/csv/guessColumns';
import {sizes, spacing} from '../../../theme/metrics';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 80;

interface ColumnPickerProps {
  sheet: Sheet;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

/** Each field with its column and a sample value. */
export function ColumnPicker({
  sheet,
  options: {columns, headerIndex},
  onChange,
}: ColumnPickerProps): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useLayout();
  const [openField, setOpenField] = useState<ImportField | null>(null);
  const headers = getHeaders(sheet, headerIndex);
  const sampleRows = getDataRows(sheet, headerIndex).slice(0, SAMPLE_ROW_COUNT);

  const notImported: Option<number | null> = {
    value: null,
    label: t('spreadsheet.notImported'),
  };
  const columnOptions = Array.from({length: sheet.columnCount}, (_, index) => ({
    value: index,
    label:
      headers[index]?.slice(0, SAMPLE_LENGTH) ||
      t('spreadsheet.columnNumber', {number: index + 1}),
    detail: sampleRows
      .find(row => row.cells[index])
      ?.cells[index].slice(0, SAMPLE_LENGTH),
  }));

  return (
    <>
      <RowGroup>
        {IMPORT_FIELDS.map(field => {
          const fieldName = t(`spreadsheet.fields.${field}`);
          const column = columns[field];
          const {label, detail} =
            column === null ? notImported : columnOptions[column];
          return (
            <Touchable
              key={field}
              label={`${fieldName}: ${label}`}
              onPress={() => setOpenField(field)}
              style={styles.row}>
              <View style={[styles.text, !isNarrow && styles.wideText]}>
                <AppText
                  variant="caption"
                  color="accent"
                  style={!isNarrow && styles.fieldName}>
                  {fieldName}
                </AppText>
                <View style={!isNarrow && styles.text}>
                  <AppText
                    variant="strong"
                    color={column === null ? 'secondaryText' : 'text'}>
                    {label}
                  </AppText>
                  {detail ? (
                    <AppText
                      variant="caption"
                      color="secondaryText"
                      numberOfLines={1}>
                      {detail}
                    </AppText>
                  ) : null}
                </View>
              </View>
              <Icon name="chevron-down" color="secondaryText" />
            </Touchable>
          );
        })}
      </RowGroup>
      {openField && (
        <OptionSheet
          icon="table-column"
          label={t(`spreadsheet.fields.${openField}`)}
          options={[notImported, ...columnOptions]}
          selected={columns[openField]}
          onSelect={column =>
            onChange({columns: {...columns, [openField]: column}})
          }
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    paddingRight: spacing.gap,
    paddingVertical: 7,
  },
  text: {flex: 1},
  wideText: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  fieldName: {width: '30%'},
});
