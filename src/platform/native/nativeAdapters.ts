import type {PlatformAdapters} from '../adapters';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {imagePicker} from './imagePicker';
import {getDeviceLanguage} from './locale';
import {permissions} from './permissions';
import {shareSheet} from './shareSheet';
import {openSqlDriver} from './sqlDriver';

export const nativeAdapters: PlatformAdapters = {
  openSqlDriver,
  getDeviceLanguage,
  fileSystem,
  imagePicker,
  permissions,
  documentPicker,
  shareSheet,
};
