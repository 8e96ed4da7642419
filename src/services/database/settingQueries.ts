import {
  fromSettingRows,
  toSettingRows,
  type SettingRow,
  type Settings,
} from '../../models/settings';
import {SETTING_COLUMNS} from './columns';
import type {SqlExecutor} from './Database';
import {insertRows} from './statements';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.execute<SettingRow>(
    'SELECT key, value FROM Setting',
  );
  return fromSettingRows(rows);
}

export async function saveSettings(
  transaction: SqlExecutor,
  settings: Settings,
): Promise<void> {
  await transaction.execute('DELETE FROM Setting');
  await insertRows(
    transaction,
    'Setting',
    SETTING_COLUMNS,
    toSettingRows(settings),
  );
}
