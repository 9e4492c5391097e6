import { onTestFinished } from 'vitest';
import { openAccountData } from '../app/src/data/account-data';
import { createClient } from '../app/src/data/client';
import { createEditor } from '../app/src/data/editor';
import { memoryDevice } from './memory-device';

/** Starts the app without its screens, signs in if need be, and lets it try one exchange. */
export async function startDataLayer(server, host, device = memoryDevice(server.now)) {
  const client = createClient(device, server.url);
  await client.sessions.resume();
  if (!client.sessions.store.getState().session) await client.sessions.signIn(host);
  const data = await openAccountData(client, host.id);
  onTestFinished(data.close);
  await data.sync();
  return {
    ...data,
    ...createEditor(data, device.randomId),
    device,
    sessions: client.sessions,
    all: (kind) => [...data.view.getState().books[kind].values()],
    unsent: () => data.outbox.store.getState().entries,
    reconnect() {
      device.setOnline(true);
      return data.sync();
    },
    restart() {
      data.close();
      return startDataLayer(server, host, device);
    },
  };
}
