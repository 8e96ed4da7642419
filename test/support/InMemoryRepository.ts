import {assertSchemaVersion, TABLE_NAMES} from '../../src/models/backup';
import {
  DuplicateCatalogNameError,
  RecordNotFoundError,
} from '../../src/models/errors';
import {LIMITS} from '../../src/models/limits';
import {fromSettingRows, toSettingRows} from '../../src/models/settings';
import {calculateQuantity, isLowStock} from '../../src/models/stock';
import type {InventoryRepository} from '../../src/services/InventoryRepository';
import {createId} from '../../src/utils/ids';
import {ignoreProgress} from '../../src/utils/progress';
import {createNameKey, foldText} from '../../src/utils/text';

function createEmptyTables() {
  return {settings: [], catalogs: [], items: [], movements: [], photos: []};
}

function createTimestamps() {
  const now = new Date().toISOString();
  return {createdAt: now, updatedAt: now};
}

function compareText(first, second) {
  return first.localeCompare(second, 'en', {numeric: true});
}

function slicePage(items, cursor) {
  const start = Number(cursor);
  const end = start + LIMITS.pageSize;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

/** The repository's contract on plain arrays. Search is by substring, without ranking. */
export class InMemoryRepository implements InventoryRepository {
  private tables = createEmptyTables();

  async getSummary() {
    const {catalogs, items} = this.tables;
    return {
      catalogCount: catalogs.length,
      itemCount: items.length,
      lowStockCount: this.findLowStockItems().length,
    };
  }

  async listCatalogs() {
    return this.tables.catalogs
      .map(catalog => ({
        ...catalog,
        itemCount: this.findCatalogItems(catalog.id).length,
      }))
      .sort((first, second) => first.sortOrder - second.sortOrder);
  }

  async createCatalog(fields) {
    this.assertNameIsFree(fields.name, null);
    const sortOrder =
      Math.max(-1, ...this.tables.catalogs.map(catalog => catalog.sortOrder)) +
      1;
    const catalog = {
      ...fields,
      ...createTimestamps(),
      id: createId(),
      sortOrder,
    };
    this.tables.catalogs.push(catalog);
    return {...catalog, itemCount: 0};
  }

  async updateCatalog(catalogId, fields, reportProgress = ignoreProgress) {
    await reportProgress(0);
    this.assertNameIsFree(fields.name, catalogId);
    Object.assign(this.getRecord('catalog', catalogId), fields);
  }

  async reorderCatalogs(catalogIds) {
    catalogIds.forEach((id, sortOrder) =>
      Object.assign(this.getRecord('catalog', id), {sortOrder}),
    );
  }

  async deleteCatalog(
    catalogId,
    targetCatalogId,
    reportProgress = ignoreProgress,
  ) {
    await reportProgress(0);
    const fileUris = [];
    for (const item of this.findCatalogItems(catalogId)) {
      if (targetCatalogId === null) {
        fileUris.push(...(await this.deleteItem(item.id)));
      } else {
        item.catalogId = this.getRecord('catalog', targetCatalogId).id;
      }
    }
    this.tables.catalogs = this.tables.catalogs.filter(
      ({id}) => id !== catalogId,
    );
    return fileUris;
  }

  async listItems(catalogId, sort, cursor) {
    const items = this.findCatalogItems(catalogId).sort(
      (first, second) =>
        compareText(String(first[sort]), String(second[sort])) ||
        compareText(first.partCode, second.partCode),
    );
    return slicePage(
      items.map(item => this.toListedItem(item)),
      cursor,
    );
  }

  async listLowStockItems(cursor) {
    const getOrder = item =>
      this.getRecord('catalog', item.catalogId).sortOrder;
    const items = this.findLowStockItems().sort(
      (first, second) =>
        getOrder(first) - getOrder(second) ||
        compareText(first.partCode, second.partCode),
    );
    return slicePage(
      items.map(item => this.toListedItem(item)),
      cursor,
    );
  }

  async getItem(itemId) {
    const item = this.tables.items.find(({id}) => id === itemId);
    const photos = this.findPhotos(itemId).map(({fileUri, width, height}) => ({
      fileUri,
      width,
      height,
    }));
    return item ? {...this.toListedItem(item), photos} : null;
  }

  async findItemByPartCode(partCode, excludedItemId) {
    const item = this.tables.items.find(
      other =>
        other.id !== excludedItemId &&
        foldText(other.partCode) === foldText(partCode),
    );
    return item ? this.toListedItem(item) : null;
  }

  async searchItems(query, limit) {
    const words = foldText(query).split(' ').filter(Boolean);
    const matches = this.tables.items.filter(
      ({partCode, description, storageLocation, notes}) => {
        const text = foldText(
          [partCode, description, storageLocation, notes].join(' '),
        );
        return words.length > 0 && words.every(word => text.includes(word));
      },
    );
    return {
      items: matches.slice(0, limit).map(item => this.toListedItem(item)),
      hasMore: matches.length > limit,
    };
  }

  async createItem(fields, photos) {
    this.getRecord('catalog', fields.catalogId);
    const item = {
      ...fields,
      ...createTimestamps(),
      id: createId(),
      quantity: 0,
    };
    this.tables.items.push(item);
    this.addMovement(item, 'initial', fields.initialQuantity);
    this.replacePhotos(item.id, photos);
    return {...item};
  }

  async updateItem(
    itemId,
    {
      catalogId,
      partCode,
      description,
      storageLocation,
      lowStockThreshold,
      notes,
    },
    photos,
  ) {
    this.getRecord('catalog', catalogId);
    Object.assign(this.getRecord('item', itemId), {
      catalogId,
      partCode,
      description,
      storageLocation,
      lowStockThreshold,
      notes,
    });
    return this.replacePhotos(itemId, photos);
  }

  async deleteItem(itemId) {
    this.tables.items = this.tables.items.filter(({id}) => id !== itemId);
    this.tables.movements = this.tables.movements.filter(
      movement => movement.itemId !== itemId,
    );
    return this.replacePhotos(itemId, []);
  }

  async adjustStock(itemId, mode, amount) {
    const item = this.getRecord('item', itemId);
    const previousQuantity = item.quantity;
    const quantity = calculateQuantity(previousQuantity, mode, amount);
    if (quantity !== previousQuantity) {
      this.addMovement(item, mode, quantity);
    }
    return {previousQuantity, quantity};
  }

  async listMovements(itemId) {
    return this.tables.movements
      .filter(movement => movement.itemId === itemId)
      .reverse()
      .slice(0, LIMITS.visibleMovements);
  }

  async getSettings() {
    return fromSettingRows(this.tables.settings);
  }

  async saveSettings(settings) {
    this.tables.settings = toSettingRows(settings);
  }

  async exportInventory(handleBatch) {
    const snapshot = structuredClone(this.tables);
    for (const table of TABLE_NAMES) {
      await handleBatch({table, records: snapshot[table]});
    }
  }

  async importInventory({schemaVersion, readBatches}) {
    assertSchemaVersion(schemaVersion);
    const tables = createEmptyTables();
    await readBatches(async ({table, records}) => {
      tables[table].push(...structuredClone(records));
    });
    const previousFileUris = this.tables.photos.map(photo => photo.fileUri);
    this.tables = tables;
    return previousFileUris;
  }

  private getRecord(entity, id) {
    const record = this.tables[`${entity}s`].find(other => other.id === id);
    if (!record) {
      throw new RecordNotFoundError(entity, id);
    }
    return record;
  }

  private assertNameIsFree(name, catalogId) {
    if (
      this.tables.catalogs.some(
        other =>
          other.id !== catalogId &&
          createNameKey(other.name) === createNameKey(name),
      )
    ) {
      throw new DuplicateCatalogNameError(name);
    }
  }

  private findCatalogItems(catalogId) {
    return this.tables.items.filter(item => item.catalogId === catalogId);
  }

  private findLowStockItems() {
    return this.tables.items.filter(item =>
      isLowStock(item.quantity, item.lowStockThreshold),
    );
  }

  private findPhotos(itemId) {
    return this.tables.photos.filter(photo => photo.itemId === itemId);
  }

  private toListedItem(item) {
    return {
      ...item,
      catalogName: this.getRecord('catalog', item.catalogId).name,
      thumbnailFileUri: this.findPhotos(item.id)[0]?.fileUri ?? null,
    };
  }

  private addMovement(item, kind, resultingQuantity) {
    const {movements} = this.tables;
    const sequence = (movements.at(-1)?.sequence ?? 0) + 1;
    const delta = resultingQuantity - item.quantity;
    movements.push({
      id: createId(),
      sequence,
      itemId: item.id,
      kind,
      delta,
      resultingQuantity,
      at: new Date().toISOString(),
    });
    item.quantity = resultingQuantity;
  }

  private replacePhotos(itemId, photos) {
    const previousFileUris = this.findPhotos(itemId).map(
      photo => photo.fileUri,
    );
    this.tables.photos = [
      ...this.tables.photos.filter(photo => photo.itemId !== itemId),
      ...photos.map((photo, sortOrder) => ({
        ...photo,
        id: createId(),
        itemId,
        sortOrder,
      })),
    ];
    return previousFileUris.filter(
      fileUri => !photos.some(photo => photo.fileUri === fileUri),
    );
  }
}
