import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app';
import { createClient } from './src/data/client';
import { runInBackground } from './src/device/native/background-fetch';
import { nativeDevice } from './src/device/native/device';
import { watchNotificationTaps } from './src/device/native/push-sender';
import { serverUrl } from './src/device/native/server-url';
import { checkInBackground } from './src/features/notifications/notifier';

const client = createClient(nativeDevice, serverUrl);

watchNotificationTaps();
runInBackground(() => checkInBackground(client));
AppRegistry.registerComponent(name, () => () => <App client={client} />);
