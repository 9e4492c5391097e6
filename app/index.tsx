import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app';
import { createClient } from './src/data/client';
import { nativeDevice } from './src/device/native/device';
import { serverUrl } from './src/device/native/server-url';

const client = createClient(nativeDevice, serverUrl);

AppRegistry.registerComponent(name, () => () => <App client={client} />);
