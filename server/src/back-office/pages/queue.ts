import type { Instant } from '@fleet/core/time/zones';
import { html } from 'hono/html';
import type { Agent } from '../agents';
import type { Queued } from '../conversations';
import { type Html, page, waitBadge } from './page';

const nobody = html`
  <div class="card stack empty">
    <h2>Nobody is waiting</h2>
    <p class="muted">A conversation appears here when a host taps Talk to a person.</p>
  </div>`;

function row({ accountId, hostEmail, excerpt, waitingSince }: Queued, now: Instant): Html {
  return html`
    <li>
      <a href="/support/threads/${accountId}">
        <span class="inline spread"><strong>${hostEmail}</strong> ${waitBadge(waitingSince, now)}</span>
        <span class="muted excerpt">${excerpt ?? 'Has not written anything yet'}</span>
      </a>
    </li>`;
}

export function queuePage(agent: Agent, queue: Queued[], now: Instant): Html {
  const waiting = queue.filter(({ waitingSince }) => waitingSince).length;
  const content = html`
    <div class="inline spread">
      <div>
        <h1>Conversations</h1>
        <p class="muted">${waiting} waiting for a reply, longest first</p>
      </div>
      <a href="/support">Refresh</a>
    </div>
    ${queue.length > 0 ? html`<ul class="card queue">${queue.map((thread) => row(thread, now))}</ul>` : nobody}`;
  return page('Conversations', content, agent);
}
