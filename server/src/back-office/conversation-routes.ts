import * as field from '@fleet/core/records/fields';
import { refusalStatuses, validOrRefused } from '@fleet/core/refusal';
import type { Handler } from 'hono';
import { z } from 'zod';
import { asRefusal } from '../http/errors';
import { createRoutes, type Env, idParam, type RequestContext } from '../http/routes';
import type { Agent } from './agents';
import { conversationOf, queueOf, sendReply } from './conversations';
import { conversationPage, type Unsent } from './pages/conversation';
import { problemPage } from './pages/problem';
import { queuePage } from './pages/queue';
import { signedInAgent } from './sessions';

const replyForm = z.object({
  key: field.id,
  body: field.longText,
  close: z.stringbool().default(false),
  seen: z.coerce.number().int(),
});

function forAgents(handle: (c: RequestContext, agent: Agent) => Promise<Response>): Handler<Env> {
  return async (c) => {
    const agent = await signedInAgent(c);
    return agent ? handle(c, agent) : c.redirect('/support/sign-in', 303);
  };
}

async function showQueue(c: RequestContext, agent: Agent): Promise<Response> {
  const { services } = c.var;
  return c.html(queuePage(agent, await queueOf(services, agent), services.now()));
}

async function showConversation(c: RequestContext, agent: Agent, unsent?: Unsent): Promise<Response> {
  const { services } = c.var;
  const conversation = await conversationOf(services, agent, idParam(c));
  return conversation
    ? c.html(conversationPage(agent, conversation, services.now(), unsent))
    : c.html(problemPage('This conversation is not with support now', unsent?.body), 404);
}

async function reply(c: RequestContext, agent: Agent): Promise<Response> {
  const form = await c.req.parseBody();
  // Browsers count a line break as one character, but send two.
  const body = String(form.body ?? '').replaceAll('\r\n', '\n');
  try {
    const given = validOrRefused(replyForm.safeParse({ ...form, body }));
    await sendReply(c.var.services, agent, idParam(c), given);
    return c.redirect(given.close ? '/support' : `/support/threads/${idParam(c)}`, 303);
  } catch (error) {
    const refusal = asRefusal(error as Error);
    if (!refusal) throw error;
    c.status(refusalStatuses[refusal.code]);
    return showConversation(c, agent, { body, reason: refusal.message });
  }
}

export const conversationRoutes = createRoutes();

conversationRoutes.get('/support', forAgents(showQueue));
conversationRoutes.get('/support/threads/:id', forAgents(showConversation));
conversationRoutes.post('/support/threads/:id', forAgents(reply));
conversationRoutes.get('/support/*', (c) => c.redirect('/support'));
