import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../device';
import { fetchWithoutTimers } from './fetch-without-timers';

// Otherwise an iPhone calls Google every minute, for a figure that is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  fetch: fetchWithoutTimers,
  // The state is null until known, and a request is the quickest way to find out.
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
