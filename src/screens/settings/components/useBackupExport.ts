import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useServices} from '../../../context/ServicesContext';
import {QUERY_KEYS, refreshQueries} from '../../../hooks/queryClient';
import {useAction, type Action} from '../../../hooks/useAction';
import {useLongTask, type LongTask} from '../../../hooks/useLongTask';
import {
  exportBackup,
  type ExportResult,
} from '../../../services/backup/exportBackup';
import {shareExport} from '../../../services/backup/localExports';

export interface BackupExport {
  writing: LongTask<{includePhotos: boolean}>;
  /** Takes the path of a local export. */
  sharing: Action<string>;
  result: ExportResult | null;
}

/** Saves a backup locally and then offers it to the share sheet. */
export function useBackupExport(): BackupExport {
  const services = useServices();
  const queryClient = useQueryClient();
  const [result, setResult] = useState<ExportResult | null>(null);
  const sharing = useAction((path: string) => shareExport(services, path));
  const writing = useLongTask(
    ({includePhotos}: {includePhotos: boolean}, reportProgress) => {
      setResult(null);
      return exportBackup(services, includePhotos, reportProgress);
    },
    exportResult => {
      setResult(exportResult);
      refreshQueries(queryClient, QUERY_KEYS.latestExport);
      sharing.run(exportResult.path);
    },
  );
  return {writing, sharing, result};
}
