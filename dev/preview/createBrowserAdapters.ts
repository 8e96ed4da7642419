import {createStore, type UseStore} from 'idb-keyval';
import type {PlatformAdapters} from '../../src/platform/adapters';
import {openServices} from '../../src/services/openServices';
import {isGeneratedDataSet, seedPreview} from '../sample/seedPreview';
import {BrowserFileSystem} from './BrowserFileSystem';
import {createDocumentPicker, createImagePicker} from './browserPickers';
import {createShareSheet} from './browserShareSheet';
import {injectFaults} from './injectFaults';
import {openBrowserDriver} from './openBrowserDriver';

/** Each data set has its own storage, so samples never mix with real entries. */
function openStore(
  dataSet: string | null,
  content: 'database' | 'files',
): UseStore {
  return createStore(
    `stockohm-${dataSet === null ? 'own' : `sample-${dataSet}`}-${content}`,
    content,
  );
}

export async function createBrowserAdapters(
  parameters: URLSearchParams,
): Promise<PlatformAdapters> {
  const dataSet = parameters.get('sample');
  const language = (
    parameters.get('language') ?? navigator.language
  ).startsWith('pt')
    ? 'pt'
    : 'en';
  document.documentElement.lang = language;

  const fileSystem = await BrowserFileSystem.open(openStore(dataSet, 'files'));
  const {driver, isNew} = await openBrowserDriver(
    isGeneratedDataSet(dataSet) ? null : openStore(dataSet, 'database'),
  );
  const adapters: PlatformAdapters = {
    openSqlDriver: async () => driver,
    getDeviceLanguage: () => language,
    fileSystem,
    imagePicker: createImagePicker(fileSystem),
    permissions: {
      requestCamera: async () => 'granted',
      openSettings: async () => {},
    },
    documentPicker: createDocumentPicker(fileSystem),
    shareSheet: createShareSheet(fileSystem),
  };

  if (dataSet !== null && isNew) {
    await seedPreview(await openServices(adapters), dataSet);
  }
  return injectFaults(adapters, fileSystem, parameters.get('fail'));
}
