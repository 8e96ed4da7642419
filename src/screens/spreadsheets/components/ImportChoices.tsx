import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/Card';
import {SegmentedControl} from '../../../components/Choices';
import {Field} from '../../../components/Field';
import {PickerField} from '../../../components/PickerField';
import {SwitchRow} from '../../../components/SwitchRow';
import type {Catalog} from '../../../models/inventory';
import {
  KNOWN_PART_ACTIONS,
  type ImportOptions,
  type Sheet,
} from '../../../models/spreadsheet';
import {createNameKey} from '../../../utils/text';

interface ImportChoicesProps {
  sheet: Sheet;
  options: ImportOptions;
  catalogs: Catalog[];
  /** The name of the new catalog on offer. */
  suggestedName: string;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function ImportChoices({
  sheet,
  options,
  catalogs,
  suggestedName,
  onChange,
}: ImportChoicesProps): ReactElement {
  const {t} = useTranslation();
  const suggestedCatalog = catalogs.find(
    ({name}) => createNameKey(name) === createNameKey(suggestedName),
  );
  const catalogOptions = [
    ...(suggestedCatalog
      ? []
      : [
          {
            value: suggestedName,
            label: t('spreadsheet.newCatalog', {name: suggestedName}),
          },
        ]),
    ...catalogs.map(catalog => ({
      value: catalog === suggestedCatalog ? suggestedName : catalog.name,
      label: catalog.name,
    })),
  ];
  const selectedCatalog = catalogOptions.find(
    ({value}) => createNameKey(value) === createNameKey(options.catalogName),
  );

  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('spreadsheet.hasHeader')}
          isOn={options.headerIndex !== null}
          onChange={isOn =>
            onChange({headerIndex: isOn ? (sheet.headerIndex ?? 0) : null})
          }
        />
        <SwitchRow
          label={t('spreadsheet.unmappedToNotes')}
          isOn={options.addsUnmappedColumnsToNotes}
          onChange={isOn => onChange({addsUnmappedColumnsToNotes: isOn})}
        />
      </RowGroup>
      <PickerField
        icon="archive-outline"
        label={t(
          options.columns.catalog === null
            ? 'spreadsheet.targetCatalog'
            : 'spreadsheet.fallbackCatalog',
        )}
        options={catalogOptions}
        selected={selectedCatalog?.value ?? suggestedName}
        onSelect={catalogName => onChange({catalogName})}
      />
      <Field label={t('spreadsheet.knownParts')}>
        <SegmentedControl
          label={t('spreadsheet.knownParts')}
          options={KNOWN_PART_ACTIONS.map(value => ({
            value,
            label: t(`spreadsheet.actions.${value}`),
          }))}
          selected={options.knownPartAction}
          onSelect={knownPartAction => onChange({knownPartAction})}
        />
      </Field>
    </>
  );
}
