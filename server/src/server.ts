import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { createApi } from './http/api';
import { startScheduler } from './scheduler';
import type { Services } from './services';

export interface RunningServer {
  url: string;
  /** Resolves once the work in hand is finished. */
  stop(): Promise<void>;
}

export async function startServer(services: Services): Promise<RunningServer> {
  const { HOST, PORT } = services.settings;
  const http = serve({ fetch: createApi(services).fetch, hostname: HOST, port: PORT });
  await once(http, 'listening');
  const scheduler = startScheduler(services);
  return {
    url: `http://${HOST}:${(http.address() as AddressInfo).port}`,
    async stop() {
      await Promise.all([once(http.close(), 'close'), scheduler.stop()]);
    },
  };
}
