import { credentials } from '@fleet/core/account/sign-in';
import { Refusal, refusalStatuses } from '@fleet/core/refusal';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';
import { limitedSignIn } from '../auth/sign-in-limit';
import { asRefusal, reportRequestError } from '../http/errors';
import { createRoutes, type RequestContext, type Routes } from '../http/routes';
import type { Services } from '../services';
import { checkAgent } from './agents';
import { conversationRoutes } from './conversation-routes';
import { problemPage } from './pages/problem';
import { signInPage } from './pages/sign-in';
import { stylesheet } from './pages/stylesheet';
import { endAgentSession, startAgentSession } from './sessions';

/** The pages need no script, so none may run. */
const headers = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  // With no referrer at all, browsers also withhold the `Origin` that the CSRF check reads.
  referrerPolicy: 'same-origin',
});

export function backOfficeRoutes(services: Services): Routes {
  const routes = createRoutes();
  const attempt = limitedSignIn(services, 'agent-sign-in');
  routes.use('/support/*', headers, csrf());
  routes.onError(showError);

  routes.get('/support/style.css', (c) => c.body(stylesheet, 200, { 'Content-Type': 'text/css; charset=utf-8' }));

  async function signIn(c: RequestContext, form: unknown): Promise<void> {
    const given = credentials.safeParse(form).data;
    const agentId = await attempt(c, given?.email ?? '', async () => given && checkAgent(services, given));
    await startAgentSession(c, agentId);
  }

  routes.get('/support/sign-in', (c) => c.html(signInPage()));
  routes.post('/support/sign-in', async (c) => {
    const form = await c.req.parseBody();
    try {
      await signIn(c, form);
      return c.redirect('/support', 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return c.html(signInPage(String(form.email ?? ''), error.message), refusalStatuses[error.code]);
    }
  });
  routes.post('/support/sign-out', async (c) => {
    await endAgentSession(c);
    return c.redirect('/support/sign-in', 303);
  });

  routes.route('/', conversationRoutes);
  return routes;
}

function showError(error: Error, c: RequestContext): Response | Promise<Response> {
  if (error instanceof HTTPException) return error.getResponse();
  const refusal = asRefusal(error);
  if (refusal) return c.html(problemPage(refusal.message), refusalStatuses[refusal.code]);
  reportRequestError(error, c);
  return c.html(problemPage('Something went wrong on the server'), 500);
}
