import type {InventoryRepository} from '../InventoryRepository';
import {deleteCatalog} from './catalogDeletion';
import {
  createCatalog,
  getSummary,
  listCatalogs,
  reorderCatalogs,
  updateCatalog,
} from './catalogQueries';
import type {Database, SqlExecutor} from './Database';
import {
  findItemByPartCode,
  getItem,
  listItems,
  listLowStockItems,
} from './itemReads';
import {createItem, deleteItem, updateItem} from './itemWrites';
import {searchItems} from './searchQueries';
import {getSettings, saveSettings} from './settingQueries';
import {exportInventory, importInventory} from './snapshotQueries';
import {adjustStock, listMovements} from './stockQueries';

type Query<Arguments extends unknown[], Result> = (
  executor: SqlExecutor,
  ...args: Arguments
) => Promise<Result>;

export function createSqlRepository(database: Database): InventoryRepository {
  function bindRead<Arguments extends unknown[], Result>(
    query: Query<Arguments, Result>,
  ) {
    return (...args: Arguments) => query(database, ...args);
  }

  function bindTransaction<Arguments extends unknown[], Result>(
    query: Query<Arguments, Result>,
  ) {
    return (...args: Arguments) =>
      database.runTransaction(transaction => query(transaction, ...args));
  }

  return {
    getSummary: bindRead(getSummary),
    listCatalogs: bindRead(listCatalogs),
    createCatalog: bindTransaction(createCatalog),
    updateCatalog: bindTransaction(updateCatalog),
    reorderCatalogs: bindTransaction(reorderCatalogs),
    deleteCatalog: bindTransaction(deleteCatalog),
    listItems: bindRead(listItems),
    listLowStockItems: bindRead(listLowStockItems),
    getItem: bindRead(getItem),
    findItemByPartCode: bindRead(findItemByPartCode),
    searchItems: bindRead(searchItems),
    createItem: bindTransaction(createItem),
    updateItem: bindTransaction(updateItem),
    deleteItem: bindTransaction(deleteItem),
    adjustStock: bindTransaction(adjustStock),
    listMovements: bindRead(listMovements),
    getSettings: bindRead(getSettings),
    saveSettings: bindTransaction(saveSettings),
    exportInventory: bindTransaction(exportInventory),
    importInventory: bindTransaction(importInventory),
  };
}
