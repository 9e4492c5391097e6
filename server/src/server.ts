import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { loadArticles } from './assistant/articles';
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
  await loadArticles(services);
  const { HOST, PORT } = services.settings;
  // Longer than a proxy's usual minute, or it may send a request down a connection that is just closing.
  const serverOptions = { keepAliveTimeout: 65_000 };
  const http = serve({ fetch: createApi(services).fetch, hostname: HOST, port: PORT, serverOptions }) as Server;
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
      // A proxy's busy connection would otherwise never end.
      http.keepAliveTimeout = 1;
      http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      await Promise.all([once(http.close(), 'close'), mail.stop(), scheduler.stop()]);
    },
  };
}
