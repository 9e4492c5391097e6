import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking, Platform } from 'react-native';
import { v4 as randomId } from 'uuid';
import type { Device } from '../device';
import { pickPicture } from './camera';
import { crashReports } from './crash-reports';
import { keychain } from './keychain';
import { network } from './network';
import { pickFile } from './pick-file';
import { push } from './push-sender';
import { share } from './share';

function modelName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const nativeDevice: Device = {
  storage: createAsyncStorage('rental-fleet'),
  keychain,
  network,
  name: modelName(),
  push,
  crashReports,
  pickPicture,
  pickFile,
  share,
  copyText: async (text) => Clipboard.setString(text),
  openUrl: (url) => Linking.openURL(url),
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
  randomId: () => randomId(),
  now: () => new Date().toISOString(),
};
