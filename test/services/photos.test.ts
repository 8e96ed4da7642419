import {
  CameraPermissionError,
  CameraUnavailableError,
  PhotoResizeError,
} from '../../src/models/errors';
import {deleteLeftoverFiles} from '../../src/services/files/deleteLeftoverFiles';
import {deleteCatalog, deleteItem} from '../../src/services/inventoryWrites';
import {openServices} from '../../src/services/openServices';
import {addPhotos} from '../../src/services/photos/addPhotos';
import {deleteUnreferencedPhotos} from '../../src/services/photos/deleteUnreferencedPhotos';
import {
  readItemDraft,
  saveItemDraft,
} from '../../src/services/photos/itemDraft';
import {ignoreProgress} from '../../src/utils/progress';
import {
  createItem,
  createPhoto,
  createServices,
  listPhotoContents,
  putTemporaryFile,
} from '../support/factories';
import {failNextStatement} from '../support/faults';
import {stubPickedImages} from '../support/stubPickedImages';

let services;
beforeEach(async () => {
  services = await createServices();
});

function createDraft(photos) {
  return {
    itemId: null,
    values: {
      catalogId: '',
      partCode: 'Ω😀',
      description: '',
      storageLocation: '',
      initialQuantity: '1.5',
      lowStockThreshold: '',
      notes: '',
      photos,
    },
  };
}

describe('adding photos', () => {
  test('stores a photo under a relative name and leaves no other file', async () => {
    stubPickedImages(services, ['a']);

    const [photo] = await addPhotos(services, 'camera', 6);

    expect(photo).toEqual({
      fileUri: expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/),
      width: 1600,
      height: 1200,
    });
    expect([...services.fileSystem.files.keys()]).toEqual([
      `/app/data/${photo.fileUri}`,
    ]);
  });

  test('keeps only as many as the limit', async () => {
    stubPickedImages(services, ['a', 'b', 'c']);

    await addPhotos(services, 'library', 2);

    expect(await listPhotoContents(services)).toEqual(['a', 'b']);
  });

  test('a cancelled picker adds nothing', async () => {
    expect(await addPhotos(services, 'library', 6)).toEqual([]);
  });

  test.each([
    ['denied', CameraPermissionError],
    ['unavailable', CameraUnavailableError],
  ])('rejects when the camera is %s', async (status, expectedError) => {
    services.permissions.requestCamera = async () => status;

    await expect(addPhotos(services, 'camera', 6)).rejects.toThrow(
      expectedError,
    );
  });

  test('rejects an original that the picker failed to scale down', async () => {
    stubPickedImages(services, ['a'], {width: 4000, height: 3000});

    await expect(addPhotos(services, 'library', 6)).rejects.toThrow(
      PhotoResizeError,
    );
  });

  test('leaves no file when the disk fills up part way', async () => {
    stubPickedImages(services, ['a', 'too large']);
    services.fileSystem.freeBytes = 1;

    await expect(addPhotos(services, 'library', 6)).rejects.toThrow('ENOSPC');
    expect(services.fileSystem.files.size).toBe(0);
  });
});

test.each([
  ['an item', item => deleteItem(services, item.id)],
  [
    'a catalog',
    item => deleteCatalog(services, item.catalogId, null, ignoreProgress),
  ],
])('deleting %s deletes its photo files', async (_name, deleteOwner) => {
  const item = await createItem(services.repository, {
    photos: [createPhoto(services, 'deleted')],
  });
  await createItem(services.repository, {
    catalog: 'Other',
    photos: [createPhoto(services, 'kept')],
  });

  await deleteOwner(item);

  expect(await listPhotoContents(services)).toEqual(['kept']);
});

describe('the draft', () => {
  test('keeps the form as it was typed', async () => {
    await saveItemDraft(services.fileSystem, createDraft([]));

    expect(await readItemDraft(services.fileSystem)).toEqual(createDraft([]));
  });

  test('is ignored when its write was cut off', async () => {
    services.fileSystem.putFile(
      '/app/data/item-draft.json',
      Uint8Array.from(Buffer.from('{"itemId"')),
    );

    expect(await readItemDraft(services.fileSystem)).toBeNull();
  });
});

describe('the clean-up', () => {
  test('deletes only the photos of an earlier launch that nothing references', async () => {
    await createItem(services.repository, {
      photos: [createPhoto(services, 'saved')],
    });
    await saveItemDraft(
      services.fileSystem,
      createDraft([createPhoto(services, 'draft')]),
    );
    createPhoto(services, 'orphan');
    const restarted = await openServices(services);
    createPhoto(restarted, 'new');

    await deleteUnreferencedPhotos(restarted);

    expect(await listPhotoContents(restarted)).toEqual([
      'draft',
      'new',
      'saved',
    ]);
  });

  test('deletes no photo when the references cannot be read', async () => {
    await createItem(services.repository, {
      photos: [createPhoto(services, 'saved')],
    });
    const restarted = await openServices(services);
    failNextStatement(restarted, /FROM ItemPhoto/);

    await expect(deleteUnreferencedPhotos(restarted)).rejects.toThrow(
      'disk I/O error',
    );
    expect(await listPhotoContents(restarted)).toEqual(['saved']);
  });

  test('deletes the temporary files of an earlier launch', async () => {
    putTemporaryFile(services, 'picked');
    putTemporaryFile(services, 'shared', 'shared/backup.json');
    services.fileSystem.putFile('/app/data/export.partial', new Uint8Array(1));

    await deleteLeftoverFiles(services);

    expect(services.fileSystem.files.size).toBe(0);
  });
});
