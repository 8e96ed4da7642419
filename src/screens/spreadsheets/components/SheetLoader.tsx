import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DocumentCard} from '../../../components/DocumentCard';
import {ErrorNotice} from '../../../components/Notice';
import {PickerField} from '../../../components/PickerField';
import {ProgressCard} from '../../../components/ProgressCard';
import {ScrollContent} from '../../../components/ScrollContent';
import {useServices} from '../../../context/ServicesContext';
import {useLongQuery} from '../../../hooks/useLongQuery';
import {
  SpreadsheetFileError,
  TEXT_ENCODINGS,
  type TextEncoding,
} from '../../../models/spreadsheet';
import {readSheet} from '../../../services/csv/readSheet';
import {ImportPreview, type ImportSource} from './ImportPreview';

/** Reads the picked file in the chosen encoding, and then shows the preview. */
export function SheetLoader(source: ImportSource): ReactElement {
  const {t} = useTranslation();
  const {fileSystem} = useServices();
  const {file, selection} = source;
  const [encoding, setEncoding] = useState<TextEncoding>('utf-8');
  const [{data: sheet, error, refetch}, progress] = useLongQuery(
    ['sheet', file.path, encoding],
    reportProgress =>
      readSheet(fileSystem, file.path, encoding, reportProgress),
  );

  if (sheet) {
    const encodingField = (
      <PickerField
        icon="alphabetical-variant"
        label={t('spreadsheet.encoding')}
        options={TEXT_ENCODINGS.map(value => ({
          value,
          label: t(`spreadsheet.encodings.${value}`),
        }))}
        selected={encoding}
        onSelect={setEncoding}
      />
    );
    return (
      <ImportPreview
        {...source}
        sheet={sheet}
        encoding={encoding}
        encodingField={encodingField}
      />
    );
  }

  const offersWestern =
    error instanceof SpreadsheetFileError &&
    error.problem.code === 'wrongEncoding' &&
    encoding === 'utf-8';
  const westernButton = (
    <Button
      variant="primary"
      label={t('spreadsheet.encodings.windows-1252')}
      onPress={() => setEncoding('windows-1252')}
    />
  );
  return (
    <ScrollContent>
      <DocumentCard name={file.name} pick={selection.pick} />
      {error ? (
        <ErrorNotice
          error={error}
          onRetry={refetch}
          remedy={offersWestern && westernButton}
        />
      ) : (
        <ProgressCard
          label={t('spreadsheet.reading')}
          progress={progress}
          onCancel={selection.clear}
        />
      )}
    </ScrollContent>
  );
}
