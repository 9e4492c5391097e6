import { z } from 'zod';
import { shortText } from '../records/fields';

/** A session ends this long after sign-in, however often it is refreshed. */
export const SESSION_MS = 720 * 3_600_000;

const PASSWORD_LIMIT = 1024;

export const newPassword = z.string().min(8, 'Use at least 8 characters').max(PASSWORD_LIMIT, 'Use a shorter password');

export const credentials = z.object({ email: shortText.toLowerCase(), password: z.string().max(PASSWORD_LIMIT) });
export type Credentials = z.output<typeof credentials>;

export const tokens = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.int().describe('Seconds until the access token needs refreshing.'),
  account_id: z.string(),
});
export type Tokens = z.output<typeof tokens>;
