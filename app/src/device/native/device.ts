import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import { v4 as randomId } from 'uuid';
import type { Device } from '../device';
import { pickPicture } from './camera';
import { crashReports } from './crash-reports';
import { keychain } from './keychain';
import { pickFile } from './pick-file';
import { push } from './push-sender';
import { share } from './share';

export const nativeDevice: Device = {
  storage: createAsyncStorage('rental-fleet'),
  keychain,
  network: {
    fetch: (url, init) => fetch(url, init),
    // The state is null until known, and a request is the quickest way to find out.
    watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  },
  name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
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
