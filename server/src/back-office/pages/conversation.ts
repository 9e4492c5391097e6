import { randomUUID } from 'node:crypto';
import type { Message } from '@fleet/core/messages/message';
import { NOTE_LIMIT } from '@fleet/core/records/fields';
import type { Instant } from '@fleet/core/time/zones';
import { html } from 'hono/html';
import type { Agent } from '../agents';
import type { Conversation } from '../conversations';
import { type Html, page, timeSince, waitBadge, warning } from './page';

/** A reply that was refused. The form keeps its text. */
export interface Unsent {
  body: string;
  reason: string;
}

function handoverOf({ handTo, agentName }: Message): string {
  if (handTo === 'person') return 'The host asked for a person';
  return agentName ? `${agentName} closed the conversation` : 'The host went back to the assistant';
}

function entry(message: Message, before: Message | undefined, now: Instant): Html {
  const { sender, agentName, body, sentAt, position, handTo } = message;
  const event = (text: string): Html => html`<li class="event muted">${text}</li>`;
  const author = agentName ?? (sender === 'host' ? 'Host' : 'Assistant (automated)');
  const bubble = html`
    <li class="${sender}">
      <span class="muted">${author} · <time datetime="${sentAt}">${timeSince(sentAt, now)} ago</time></span>
      <p dir="auto">${body}</p>
    </li>`;
  return html`
    ${position > (before?.position ?? 0) + 1 && event('The assistant gave figures, which only the host can see')}
    ${body && bubble}
    ${handTo && event(handoverOf(message))}`;
}

export function conversationPage(agent: Agent, conversation: Conversation, now: Instant, unsent?: Unsent): Html {
  const { accountId, hostEmail, waitingSince, messages, messageCount } = conversation;
  const content = html`
    <a href="/support">‹ All conversations</a>
    <div class="inline spread"><h1>${hostEmail}</h1> ${waitBadge(waitingSince, now)}</div>
    <ol class="stack thread">${messages.map((message, at) => entry(message, messages[at - 1], now))}</ol>
    <form method="post" action="/support/threads/${accountId}" class="card stack">
      ${warning(unsent && `Not sent: ${unsent.reason}.`)}
      <input type="hidden" name="key" value="${randomUUID()}">
      <input type="hidden" name="seen" value="${messageCount}">
      <label for="body">Your reply</label>
      <textarea id="body" name="body" rows="4" maxlength="${NOTE_LIMIT}" required autofocus>${unsent?.body}</textarea>
      <div class="inline">
        <button>Send reply</button>
        <button name="close" value="true" formnovalidate class="secondary">Close conversation</button>
      </div>
      <p class="muted">Closing sends what you have written, if anything, and hands the host back to the assistant.</p>
    </form>`;
  return page(hostEmail, content, agent);
}
