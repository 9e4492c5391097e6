import { startServer } from '@fleet/server/server';
import { createServer } from 'vite';
import { browserConfig } from './browser/vite';
import { DEMO_EMAIL, DEMO_PASSWORD, EMPTY_EMAIL, ensureDemoAccounts } from './demo/accounts';
import { AGENT_EMAIL, ensureDemoAgent } from './demo/agent';
import { developmentDatabase } from './postgres';
import { developmentServices } from './services';

const services = await developmentServices({ ...process.env, DATABASE_URL: await developmentDatabase() });
await ensureDemoAccounts(services);
await ensureDemoAgent(services);
const server = await startServer(services);
const page = await (await createServer(browserConfig(server.url, services.settings.HOST))).listen();

console.log(`
Rental Fleet Manager is running.

  App        ${page.resolvedUrls?.local[0] ?? page.resolvedUrls?.network[0]}
  API        ${server.url} (described at /openapi.json)
  Mail       smtp://${services.settings.HOST}:${server.smtpPort} (npm run dev:mail sends a booking)
  Support    ${server.url}/support (the back office, for ${AGENT_EMAIL})

  Sign in as ${DEMO_EMAIL} (a demo fleet) or ${EMPTY_EMAIL} (empty)
  Password   ${DEMO_PASSWORD}
`);
