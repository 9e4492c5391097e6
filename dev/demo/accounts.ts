import { isRefusal } from '@fleet/core/refusal';
import { createAccount } from '@fleet/server/account/create-account';
import { writeAccount } from '@fleet/server/records/write';
import type { Services } from '@fleet/server/services';
import { fillDemoFleet } from './fleet';

export const DEMO_EMAIL = 'demo@example.com';
export const EMPTY_EMAIL = 'new@example.com';
export const DEMO_PASSWORD = 'demo-password';

/** Accounts that are already there stay as they are, with whatever was tried in them. */
export async function ensureDemoAccounts(services: Services): Promise<void> {
  for (const email of [DEMO_EMAIL, EMPTY_EMAIL]) {
    try {
      const { id } = await createAccount(services, {
        email,
        password: DEMO_PASSWORD,
        currency: 'USD',
        timezone: 'America/Phoenix',
      });
      if (email === DEMO_EMAIL) await writeAccount(services, id, fillDemoFleet);
    } catch (error) {
      if (!isRefusal(error, 'already_exists')) throw error;
    }
  }
}
