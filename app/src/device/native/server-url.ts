import { Platform } from 'react-native';
import { serverUrl as configured } from '../../../app.json';

/** Where `npm run dev` is found from a simulator. Android's emulator has its own name for the computer it runs on. */
const developmentServer = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export const serverUrl: string = configured || developmentServer;
