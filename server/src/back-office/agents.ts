import { randomUUID } from 'node:crypto';
import { type Credentials, newPassword } from '@fleet/core/account/sign-in';
import * as field from '@fleet/core/records/fields';
import { Refusal, validOrRefused } from '@fleet/core/refusal';
import { hash } from '@node-rs/argon2';
import { z } from 'zod';
import { matchesHash } from '../auth/passwords';
import type { Services } from '../services';

export interface Agent {
  id: string;
  email: string;
  /** What hosts see above the agent's replies. */
  name: string;
}

const newAgent = z.object({ email: field.email, name: field.name, password: newPassword });

export async function createAgent({ database }: Services, details: z.input<typeof newAgent>): Promise<Agent> {
  const { password, ...given } = validOrRefused(newAgent.safeParse(details));
  return database.kysely
    .insertInto('agents')
    .values({ ...given, id: randomUUID(), passwordHash: await hash(password) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'email', 'name'])
    .executeTakeFirstOrThrow(() => new Refusal('already_exists', `${given.email} is already an agent`));
}

/** Also ends the agent's sessions. Their replies stay with the hosts. */
export async function removeAgent({ database }: Services, email: string): Promise<void> {
  await database.kysely
    .deleteFrom('agents')
    .where('email', '=', email.trim().toLowerCase())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found', `${email} is not an agent`));
}

/** The id of the agent that these credentials belong to. */
export async function checkAgent(
  { database }: Services,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const agent = await database.kysely.selectFrom('agents').selectAll().where('email', '=', email).executeTakeFirst();
  return (await matchesHash(password, agent?.passwordHash)) ? agent?.id : undefined;
}
