import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../shared/device/device';

const service = 'kr.musahi.app.session';

export const tokenStore: TokenStore = {
  async readToken() {
    // Android's keystore can lose a key, for example after a system update.
    const credentials = await getGenericPassword({ service }).catch(() => false as const);
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    const result = await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword stored nothing for the service ${service}`);
    }
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
