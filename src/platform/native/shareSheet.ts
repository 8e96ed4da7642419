import Share from 'react-native-share';
import type {ShareSheet} from '../adapters';
import {toFileUri} from './fileSystem';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
