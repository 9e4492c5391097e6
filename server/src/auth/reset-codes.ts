import { createHmac, randomInt } from 'node:crypto';
import { type PasswordReset, RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@fleet/core/account/sign-in';
import { instantOf } from '@fleet/core/time/zones';
import { upsert } from '../db/upsert';
import type { Mailer } from '../mailer';
import type { Services } from '../services';
import { inAccountOfEmail, setPassword } from './passwords';

const TRIES = 5;

/** Keyed, because a plain hash of so short a code could be reversed from a backup. */
const hashOf = ({ settings }: Services, email: string, code: string): string =>
  createHmac('sha256', settings.TOKEN_SECRET).update(`reset ${email} ${code}`).digest('hex');

/** Replaces any earlier code. An email with no account gets nothing. */
export async function mailResetCode(services: Services, mailer: Mailer, email: string): Promise<void> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const expiresAt = instantOf(Date.parse(services.now()) + RESET_CODE_MINUTES * 60_000);
  const row = { hash: hashOf(services, email, code), triesLeft: TRIES, expiresAt };
  const isStored = await inAccountOfEmail(services.database, email, async (scope, exists) => {
    if (exists) await upsert(scope, 'resetCodes', [], [row]);
    return exists;
  });
  if (!isStored) return;

  const paragraphs = [
    `Your code is ${code}.`,
    `Enter it in the Rental Fleet app within ${RESET_CODE_MINUTES} minutes to choose a new password.`,
    'If you did not ask for it, you can ignore this email. Your password stays as it is.',
  ];
  await mailer.send({ to: email, subject: 'Reset your Rental Fleet password', text: paragraphs.join('\n\n') });
}

/** Resolves to whether the code was right, and so the password is now the new one. */
export function resetPassword(services: Services, { email, code, newPassword }: PasswordReset): Promise<boolean> {
  return inAccountOfEmail(services.database, email, async (scope) => {
    // The try is spent in the statement that reads the code, so guesses sent together get no more of them.
    const stored = await scope.tx
      .updateTable('resetCodes')
      .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('accountId', '=', scope.accountId)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', services.now())
      .returning('hash')
      .executeTakeFirst();
    const isRight = stored?.hash === hashOf(services, email, code);
    if (isRight) await setPassword(scope, newPassword);
    return isRight;
  });
}
