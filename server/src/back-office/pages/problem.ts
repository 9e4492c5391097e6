import { html } from 'hono/html';
import { type Html, page } from './page';

export function problemPage(problem: string, unsent?: string): Html {
  return page(
    problem,
    html`
      <div class="card stack narrow">
        <h1>${problem}</h1>
        ${unsent && html`<label>Your reply was not sent <textarea readonly rows="6">${unsent}</textarea></label>`}
        <a href="/support">All conversations</a>
      </div>`,
  );
}
