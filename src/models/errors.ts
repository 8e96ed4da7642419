import {LIMITS} from './limits';

export class InsufficientStockError extends Error {
  constructor(readonly availableQuantity: number) {
    super(`Only ${availableQuantity} in stock`);
  }
}

export class QuantityLimitError extends Error {
  constructor(quantity: number) {
    super(`quantity must be at most ${LIMITS.quantity}, received ${quantity}`);
  }
}

export class DuplicateCatalogNameError extends Error {
  constructor(name: string) {
    super(`catalog name "${name}" is already in use`);
  }
}

export class RecordNotFoundError extends Error {
  constructor(
    readonly entity: 'catalog' | 'item',
    id: string,
  ) {
    super(`no ${entity} has id ${id}`);
  }
}

export class DatabaseVersionError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(
      `database version ${version} is newer than the supported version ${supportedVersion}`,
    );
  }
}

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredBytes: number,
    freeBytes: number,
  ) {
    super(`${requiredBytes} bytes are required, but ${freeBytes} are free`);
  }
}

export class CameraUnavailableError extends Error {
  constructor() {
    super('the device has no usable camera');
  }
}

export class CameraPermissionError extends Error {
  constructor() {
    super('the camera permission is not granted');
  }
}

export class PhotoResizeError extends Error {
  constructor(width: number, height: number) {
    super(
      `photo sides must be 1 to ${LIMITS.photoSidePixels} px, received ${width} x ${height}`,
    );
  }
}

export class DocumentTooLargeError extends Error {
  constructor(
    sizeBytes: number,
    readonly maxBytes: number,
  ) {
    super(`document size of ${sizeBytes} bytes exceeds maxBytes ${maxBytes}`);
  }
}

export class CancelledError extends Error {
  constructor() {
    super('the operation was cancelled');
  }
}
