import { exitWith, productionServices } from './production';
import { startServer } from './server';

const services = await productionServices().catch(exitWith);
const server = await startServer(services).catch(exitWith);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await server.stop();
    await services.database.close();
  });
}
services.log.info({ url: server.url, smtpPort: server.smtpPort }, 'listening');
