import type {Storage} from 'redux-persist';
import type {Settings} from '../models/settings';
import type {InventoryRepository} from '../services/InventoryRepository';

/**
 * Maps redux-persist's one value onto the rows of the Setting table.
 * `storedSettings` is read beforehand, because after a failed read
 * redux-persist would write its defaults over the stored values.
 */
export function createSettingsStorage(
  repository: InventoryRepository,
  storedSettings: Settings,
): Storage {
  // redux-persist encodes each member as JSON, and then the whole object.
  return {
    getItem: async () =>
      JSON.stringify({
        language: JSON.stringify(storedSettings.language),
        defaultLowStock: JSON.stringify(storedSettings.defaultLowStock),
      }),
    setItem(_key: string, value: string) {
      const members: Record<keyof Settings, string> = JSON.parse(value);
      return repository.saveSettings({
        language: JSON.parse(members.language),
        defaultLowStock: JSON.parse(members.defaultLowStock),
      });
    },
    removeItem: () =>
      repository.saveSettings({language: null, defaultLowStock: null}),
  };
}
