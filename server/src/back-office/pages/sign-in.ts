import { html } from 'hono/html';
import { type Html, page, warning } from './page';

export function signInPage(email = '', problem?: string): Html {
  return page(
    'Sign in',
    html`
      <form method="post" action="/support/sign-in" class="card stack narrow">
        <h1>Sign in</h1>
        <p class="muted">For the support team. Hosts sign in on their phones.</p>
        ${warning(problem)}
        <label>Email <input name="email" type="email" value="${email}" autocomplete="username" required autofocus></label>
        <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
        <button>Sign in</button>
      </form>`,
  );
}
