import { z } from 'zod';
import { email, instant, shortText } from '../records/fields';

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

export const signInRequest = credentials.extend({
  deviceName: shortText.default('').describe('What the list of signed-in phones calls this one.'),
});

export const signedInPhone = z.object({
  id: z.string(),
  deviceName: z.string(),
  createdAt: instant,
  lastSeenAt: instant.describe('To within an hour.'),
  current: z.boolean().describe('Whether it is the session that asked.'),
});
export type SignedInPhone = z.output<typeof signedInPhone>;
export const signedInPhones = z.object({ items: z.array(signedInPhone), nextCursor: z.null() });

export const passwordChange = z.object({
  currentPassword: credentials.shape.password.min(1, 'Enter your current password'),
  newPassword,
});

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

export const resetCodeRequest = z.object({ email });
export const passwordReset = resetCodeRequest.extend({
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), `Enter the ${RESET_CODE_DIGITS} digits from the email`),
  newPassword,
});
export type PasswordReset = z.output<typeof passwordReset>;
