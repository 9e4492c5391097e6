import { randomUUID } from 'node:crypto';
import { createAgent } from '@fleet/server/back-office/agents';
import { PASSWORD } from './server';

export async function newAgent(server) {
  const details = { email: `${randomUUID().slice(0, 8)}@support.example`, name: 'Robin', password: PASSWORD };
  return { ...(await createAgent(server.services, details)), password: PASSWORD };
}
