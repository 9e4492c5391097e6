import type { Instant } from '@fleet/core/time/zones';
import { html } from 'hono/html';
import type { Agent } from '../agents';

/** The `html` tag escapes every value put into it, which is what keeps a host's text as text. */
export type Html = ReturnType<typeof html>;

export function page(title: string, content: Html, agent?: Agent): Html {
  const signOut = html`
    <form method="post" action="/support/sign-out" class="inline">
      <span class="muted">${agent?.name}</span>
      <button class="quiet">Sign out</button>
    </form>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title} · Rental Fleet support</title>
        <link rel="stylesheet" href="/support/style.css">
      </head>
      <body>
        <header>
          <div class="inline spread">
            <a href="/support" class="brand">Rental Fleet <span>support</span></a>
            ${agent && signOut}
          </div>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}

export function warning(text: string | undefined): Html | undefined {
  return text ? html`<p role="alert">${text}</p>` : undefined;
}

/** `5 min`, `3 h`, `2 days` */
export function timeSince(instant: Instant, now: Instant): string {
  const minutes = Math.max(1, Math.floor((Date.parse(now) - Date.parse(instant)) / 60_000));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}

export function waitBadge(waitingSince: Instant | null, now: Instant): Html {
  return waitingSince
    ? html`<span class="badge waiting">Waiting ${timeSince(waitingSince, now)}</span>`
    : html`<span class="badge">Answered</span>`;
}
