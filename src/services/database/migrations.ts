/**
 * Migration N is at index N - 1. The list is append-only once a version is
 * released. Each string is one statement, because the phone's driver ignores
 * any after the first.
 *
 * Foreign keys are deferred and bulk writes say OR ROLLBACK. A statement that
 * can fail on its own makes SQLite copy every page it changes into memory.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE Setting (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT`,

    `CREATE TABLE Catalog (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      locationLabel TEXT,
      sortOrder INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      nameKey TEXT NOT NULL UNIQUE,
      itemCount INTEGER NOT NULL DEFAULT 0
    ) STRICT`,
    `CREATE UNIQUE INDEX CatalogByOrder ON Catalog (sortOrder, id)`,

    `CREATE TABLE Item (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      catalogId TEXT NOT NULL REFERENCES Catalog (id)
        DEFERRABLE INITIALLY DEFERRED,
      partCode TEXT NOT NULL,
      description TEXT NOT NULL,
      storageLocation TEXT,
      quantity INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 999999),
      initialQuantity INTEGER NOT NULL,
      lowStockThreshold INTEGER,
      notes TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      codeKey TEXT NOT NULL,
      codeSortKey TEXT NOT NULL,
      descriptionSortKey TEXT NOT NULL,
      valueKeys TEXT NOT NULL,
      searchText TEXT NOT NULL,
      componentUnit TEXT,
      componentValue REAL
    ) STRICT`,
    `CREATE INDEX ItemByCode ON Item (catalogId, codeSortKey)`,
    `CREATE INDEX ItemByDescription
      ON Item (catalogId, descriptionSortKey, codeSortKey)`,
    `CREATE INDEX ItemByQuantity ON Item (catalogId, quantity, codeSortKey)`,
    `CREATE INDEX ItemLowStock ON Item (catalogId, codeSortKey)
      WHERE quantity <= lowStockThreshold`,
    `CREATE INDEX ItemCodeSearch ON Item (codeKey, codeSortKey)`,
    `CREATE INDEX ItemTextSearch ON Item (codeSortKey, searchText)`,
    `CREATE INDEX ItemInStock ON Item (componentUnit, componentValue, quantity)
      WHERE componentUnit IS NOT NULL AND quantity > 0`,

    // One row for each entry of Item.valueKeys, which is a JSON array.
    `CREATE TABLE ItemValue (
      valueKey TEXT NOT NULL,
      itemSequence INTEGER NOT NULL,
      PRIMARY KEY (valueKey, itemSequence)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX ValueByItem ON ItemValue (itemSequence)`,

    `CREATE TRIGGER ItemInserted AFTER INSERT ON Item BEGIN
      UPDATE Catalog SET itemCount = itemCount + 1 WHERE id = NEW.catalogId;
      INSERT INTO ItemValue
        SELECT value, NEW.sequence FROM json_each(NEW.valueKeys);
    END`,
    `CREATE TRIGGER ItemDeleted AFTER DELETE ON Item BEGIN
      UPDATE OR ROLLBACK Catalog SET itemCount = itemCount - 1
        WHERE id = OLD.catalogId;
      DELETE FROM ItemValue WHERE itemSequence = OLD.sequence;
    END`,
    `CREATE TRIGGER ItemValuesChanged AFTER UPDATE OF valueKeys ON Item BEGIN
      DELETE FROM ItemValue WHERE itemSequence = OLD.sequence;
      INSERT INTO ItemValue
        SELECT value, NEW.sequence FROM json_each(NEW.valueKeys);
    END`,
    `CREATE TRIGGER ItemMoved AFTER UPDATE OF catalogId ON Item BEGIN
      UPDATE Catalog SET itemCount = itemCount - 1 WHERE id = OLD.catalogId;
      UPDATE Catalog SET itemCount = itemCount + 1 WHERE id = NEW.catalogId;
    END`,

    `CREATE TABLE ItemPhoto (
      id TEXT PRIMARY KEY,
      itemId TEXT NOT NULL REFERENCES Item (id) ON DELETE CASCADE
        DEFERRABLE INITIALLY DEFERRED,
      fileUri TEXT NOT NULL UNIQUE,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      sortOrder INTEGER NOT NULL
    ) STRICT`,
    `CREATE INDEX PhotoByItem ON ItemPhoto (itemId, sortOrder)`,

    `CREATE TABLE StockMovement (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      itemId TEXT NOT NULL REFERENCES Item (id) ON DELETE CASCADE
        DEFERRABLE INITIALLY DEFERRED,
      kind TEXT NOT NULL CHECK (kind IN ('initial', 'deduct', 'restock', 'set')),
      delta INTEGER NOT NULL,
      resultingQuantity INTEGER NOT NULL,
      at TEXT NOT NULL
    ) STRICT`,
    `CREATE INDEX MovementByItem ON StockMovement (itemId)`,

    `CREATE TABLE ItemKeyVersion (version INTEGER NOT NULL) STRICT`,
    `INSERT INTO ItemKeyVersion (version) VALUES (0)`,
  ],
];
