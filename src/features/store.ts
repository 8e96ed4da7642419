import {
  combineSlices,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  type Persistor,
} from 'redux-persist';
import type {Settings} from '../models/settings';
import type {InventoryRepository} from '../services/InventoryRepository';
import {colorCodeSlice} from './colorCodeSlice';
import {combinationsSlice} from './combinationsSlice';
import {dividerSlice} from './dividerSlice';
import {ohmsLawSlice} from './ohmsLawSlice';
import {setSettings, settingsSlice} from './settingsSlice';
import {createSettingsStorage} from './settingsStorage';
import {wireSlice} from './wireSlice';

const calculatorReducer = combineSlices(
  colorCodeSlice,
  combinationsSlice,
  dividerSlice,
  ohmsLawSlice,
  wireSlice,
);

export interface RootState {
  calculators: ReturnType<typeof calculatorReducer>;
  settings: Settings;
}

export const useAppSelector = useSelector.withTypes<RootState>();

export interface AppStore {
  store: EnhancedStore<RootState>;
  /** Applies `changes` at once. If the write fails, reverts them and rejects. */
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

/** Resolves once the stored settings are in the store. Only they are persisted. */
export async function createAppStore(
  repository: InventoryRepository,
): Promise<AppStore> {
  // redux-persist reports a failed write only to a handler, never to flush().
  const writeErrors: Error[] = [];
  const persistConfig = {
    key: 'settings',
    storage: createSettingsStorage(repository, await repository.getSettings()),
    timeout: 0,
    writeFailHandler: (error: Error) => writeErrors.push(error),
  };
  const settingsReducer = persistReducer(persistConfig, settingsSlice.reducer);
  const store = configureStore({
    reducer: {
      calculators: calculatorReducer,
      settings: settingsReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: {ignoredActions: [FLUSH, PERSIST]},
      }),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const created = persistStore(store, null, () => resolve(created));
  });
  await persistor.flush();

  async function saveSettings(changes: Partial<Settings>): Promise<void> {
    const previousSettings = store.getState().settings;
    writeErrors.length = 0;
    store.dispatch(setSettings({...previousSettings, ...changes}));
    await persistor.flush();
    const [error] = writeErrors;
    if (error) {
      store.dispatch(setSettings(previousSettings));
      await persistor.flush();
      throw error;
    }
  }

  return {store, saveSettings};
}
