import { exitWith, productionServices } from './production';
import { startServer } from './server';

const services = await productionServices().catch(exitWith);
const server = await startServer(services).catch(exitWith);

// The listeners stay installed: a signal to the process group arrives twice, because npm also forwards it.
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
services.log.info({ url: server.url, smtpPort: server.smtpPort }, 'listening');

await stopSignal;
await server.stop();
await services.database.close();
