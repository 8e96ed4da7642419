export const LANGUAGES = ['en', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  /** Null until the user chooses one; the device's language applies meanwhile. */
  language: Language | null;
  defaultLowStock: number | null;
}

/** A row of the Setting table. A null setting has no row. */
export interface SettingRow {
  key: keyof Settings;
  value: string;
}

export function toSettingRows(settings: Settings): SettingRow[] {
  const keys = ['defaultLowStock', 'language'] as const;
  return keys
    .filter(key => settings[key] !== null)
    .map(key => ({key, value: String(settings[key])}));
}

export function fromSettingRows(rows: SettingRow[]): Settings {
  const values = new Map(rows.map(row => [row.key, row.value]));
  const threshold = values.get('defaultLowStock');
  return {
    language: LANGUAGES.find(code => code === values.get('language')) ?? null,
    defaultLowStock: threshold === undefined ? null : Number(threshold),
  };
}
