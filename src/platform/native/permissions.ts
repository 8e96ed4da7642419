import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {Permissions} from '../adapters';

export const permissions: Permissions = {
  async requestCamera() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status === RESULTS.GRANTED || status === RESULTS.UNAVAILABLE) {
      return status;
    }
    return 'denied';
  },

  openSettings: () => openSettings('application'),
};
