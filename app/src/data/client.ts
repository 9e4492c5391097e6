import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { dropCopyWhenRevoked } from './account-access';
import { serverAuthenticator } from './authenticator';
import { createSend, type Send } from './http';
import { createSessions, type Sessions } from './session';

/** What the app has before anyone signs in. */
export interface Client {
  device: Device;
  /** Sends without a token. */
  send: Send;
  sessions: Sessions;
  connection: StoreApi<{ online: boolean }>;
}

export function createClient(device: Device, serverUrl: string): Client {
  const send = createSend(device.network, serverUrl);
  const connection = createStore(() => ({ online: true }));
  device.network.watch((online) => connection.setState({ online }));
  const client = { device, send, connection, sessions: createSessions(device, serverAuthenticator(send, device.name)) };
  dropCopyWhenRevoked(client);
  return client;
}
