import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { createApi } from './http/api';
import { startMailListener } from './mail/listener';
import { startScheduler } from './scheduler';
import type { Services } from './services';

export interface RunningServer {
  url: string;
  smtpPort: number;
  /** Resolves once the work in hand is finished. */
  stop(): Promise<void>;
}

export async function startServer(services: Services): Promise<RunningServer> {
  const { HOST, PORT } = services.settings;
  const http = serve({ fetch: createApi(services).fetch, hostname: HOST, port: PORT });
  await once(http, 'listening');
  const mail = await startMailListener(services).catch((error) => {
    http.close();
    throw error;
  });
  const scheduler = startScheduler(services);
  return {
    url: `http://${HOST}:${(http.address() as AddressInfo).port}`,
    smtpPort: mail.port,
    async stop() {
      await Promise.all([once(http.close(), 'close'), mail.stop(), scheduler.stop()]);
    },
  };
}
