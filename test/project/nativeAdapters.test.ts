// The libraries' native halves cannot run here. These mocks follow their
// source, so the tests cover the adapters' handling of each outcome only.
import * as fs from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {findBestLanguageTag} from 'react-native-localize';
import {open} from 'react-native-nitro-sqlite';
import {request} from 'react-native-permissions';
import Share from 'react-native-share';
import {
  CameraUnavailableError,
  DocumentTooLargeError,
} from '../../src/models/errors';
import {nativeAdapters} from '../../src/platform/native/nativeAdapters';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/My App/cache',
  DocumentDirectoryPath: '/My App/documents',
  TemporaryDirectoryPath: '/My App/tmp',
  ...Object.fromEntries(
    [
      'appendFile',
      'exists',
      'mkdir',
      'moveFile',
      'read',
      'readDir',
      'unlink',
    ].map(name => [name, jest.fn()]),
  ),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {allFiles: '*/*'},
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: {native: {close: jest.fn()}},
  open: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const {documentPicker, fileSystem, imagePicker, permissions, shareSheet} =
  nativeAdapters;

beforeEach(() => {
  jest.clearAllMocks();
  fs.exists.mockResolvedValue(true);
});

test('opens one connection, in the directory that cloud backup excludes', async () => {
  open.mockReturnValue({
    executeAsync: async () => ({rows: {_array: [{id: 1}]}}),
  });

  await nativeAdapters.openSqlDriver();
  const driver = await nativeAdapters.openSqlDriver();

  expect(await driver.execute('SELECT 1 AS id')).toEqual([{id: 1}]);
  expect(open.mock.calls).toEqual([[{name: 'stockohm.db', location: 'data'}]]);
  expect(fs.mkdir).toHaveBeenCalledWith('/My App/documents/data', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('falls back to English on a device in another language', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(nativeAdapters.getDeviceLanguage()).toBe('en');
});

test('passes the length before the position when reading', async () => {
  await fileSystem.readBase64('/file', 100, 5);

  expect(fs.read).toHaveBeenCalledWith('/file', 5, 100, 'base64');
});

test('does not unlink a missing file', async () => {
  fs.exists.mockResolvedValue(false);

  await fileSystem.deleteFile('/missing');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'unavailable'],
])('reports the camera status %s as %s', async (status, expected) => {
  request.mockResolvedValue(status);

  expect(await permissions.requestCamera()).toBe(expected);
});

test('shares a file by its URL and treats a dismissal as success', async () => {
  await shareSheet.shareFile('/My App/cache/a.csv', 'text/csv');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///My%20App/cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

describe('the image picker', () => {
  test('asks for scaled, re-encoded photos and decodes their paths', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'file:///My%20App/tmp/a.jpg', width: 4, height: 3}],
    });

    expect(await imagePicker.pickPhotos(2)).toEqual([
      {path: '/My App/tmp/a.jpg', width: 4, height: 3},
    ]);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.8,
      selectionLimit: 2,
    });
  });

  test('returns no photo when cancelled', async () => {
    launchCamera.mockResolvedValue({didCancel: true});

    expect(await imagePicker.takePhoto()).toEqual([]);
  });

  test('rejects without a camera', async () => {
    launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(imagePicker.takePhoto()).rejects.toThrow(
      CameraUnavailableError,
    );
  });

  test('deletes only its own temporary files', async () => {
    const ownNames = [
      'rn_image_picker_lib_temp_1.jpg',
      '0A1B2C3D-0000-4000-8000-0A1B2C3D4E5F.jpg',
    ];
    fs.readDir.mockResolvedValue(
      [...ownNames, 'other.jpg'].map(name => ({
        name,
        path: name,
        isFile: () => true,
      })),
    );

    await imagePicker.deleteTemporaryFiles();

    expect(fs.unlink.mock.calls.flat()).toEqual(ownNames);
  });
});

describe('the document picker', () => {
  beforeEach(() =>
    pick.mockResolvedValue([
      {uri: 'content://a', name: 'pedido.csv', size: 10},
    ]),
  );

  test("moves the copy into the temporary directory and deletes the library's", async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///My%20App/cache/id/document'},
    ]);

    const {path} = await documentPicker.pickDocument(10);

    expect(fs.moveFile).toHaveBeenCalledWith('/My App/cache/id/document', path);
    expect(fs.unlink).toHaveBeenCalledWith('/My App/cache/id');
  });

  test('returns null when cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickDocument(10)).toBeNull();
  });

  test('refuses an oversized file before copying it', async () => {
    await expect(documentPicker.pickDocument(9)).rejects.toThrow(
      DocumentTooLargeError,
    );
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'No space left on device'},
    ]);

    await expect(documentPicker.pickDocument(10)).rejects.toThrow(
      'No space left',
    );
  });
});
