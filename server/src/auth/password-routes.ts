import { passwordChange, passwordReset, resetCodeRequest } from '@fleet/core/account/sign-in';
import { fieldRefusal, Refusal } from '@fleet/core/refusal';
import { inAccount } from '../db/scope';
import { bodyOf, createRoutes, describe, type Routes, reading } from '../http/routes';
import { clientAddress, tryLimit } from '../http/try-limit';
import { accountOf } from '../records/store';
import type { Services } from '../services';
import { checkCredentials, setPassword } from './passwords';
import { mailResetCode, resetPassword } from './reset-codes';

export function passwordResetRoutes(services: Services): Routes {
  const routes = createRoutes();
  const codesForEmail = tryLimit(services, 'reset-email', 5, 60);
  const requestsFromAddress = tryLimit(services, 'reset-address', 100, 60);

  describe(routes, 'post', '/auth/forgot-password', {
    summary: 'Mail a one-time code, if the email has an account',
    body: resetCodeRequest,
    needsToken: false,
  });
  routes.post('/auth/forgot-password', async (c) => {
    const { email } = await bodyOf(c, resetCodeRequest);
    const { mailer, reportError } = services;
    if (!mailer) throw new Refusal('not_found', 'This server sends no email. Ask whoever runs it for a new password.');
    await requestsFromAddress.spend(c, clientAddress(c));
    await codesForEmail.spend(c, email);
    // Not awaited: the time that it takes, or its failure, would show that the account exists.
    mailResetCode(services, mailer, email).catch((error) => reportError(error, { during: 'password reset mail' }));
    return c.body(null, 204);
  });

  describe(routes, 'post', '/auth/reset-password', {
    summary: 'Set a new password with a mailed code, and end every session',
    body: passwordReset,
    needsToken: false,
  });
  routes.post('/auth/reset-password', async (c) => {
    const reset = await bodyOf(c, passwordReset);
    await requestsFromAddress.spend(c, clientAddress(c));
    if (!(await resetPassword(services, reset))) throw fieldRefusal('code', 'This code is wrong or has expired');
    return c.body(null, 204);
  });
  return routes;
}

export function passwordChangeRoutes(services: Services): Routes {
  const routes = createRoutes();
  const tries = tryLimit(services, 'password-change', 10, 15);

  describe(routes, 'post', '/auth/change-password', {
    summary: 'Change the password, and end the other sessions',
    body: passwordChange,
  });
  routes.post('/auth/change-password', async (c) => {
    const { currentPassword, newPassword } = await bodyOf(c, passwordChange);
    const { accountId, id } = c.var.session;
    await tries.spend(c, accountId);
    const { email } = await reading(c, accountOf);
    if (!(await checkCredentials(services.database, { email, password: currentPassword }))) {
      throw fieldRefusal('currentPassword', 'This is not your current password');
    }
    await inAccount(services.database, accountId, (scope) => setPassword(scope, newPassword, id));
    return c.body(null, 204);
  });
  return routes;
}
