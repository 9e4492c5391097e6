import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../device';

const service = 'com.rentalfleetmanager.app.session';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service }).catch((error: { code?: ERROR_CODE }) => {
      // Only a locked phone is worth waiting for. If Android has lost the key, signing in again is the way out.
      if (error.code === ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) throw error;
    });
    return entry ? entry.password : null;
  },
  async write(secret) {
    // Readable in the background, and never copied to another phone by a backup.
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
