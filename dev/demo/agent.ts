import { isRefusal } from '@fleet/core/refusal';
import { createAgent } from '@fleet/server/back-office/agents';
import type { Services } from '@fleet/server/services';
import { DEMO_PASSWORD } from './accounts';

export const AGENT_EMAIL = 'agent@example.com';

export async function ensureDemoAgent(services: Services): Promise<void> {
  await createAgent(services, { email: AGENT_EMAIL, name: 'Robin', password: DEMO_PASSWORD }).catch((error) => {
    if (!isRefusal(error, 'already_exists')) throw error;
  });
}
