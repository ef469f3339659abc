import { hash } from 'node:crypto';
import { limits, routes } from '@lectern/domain';
import type { RequestHandler } from 'express';

/** Under /api, where the web app's service worker does not answer in the server's place. */
export const RESET_PAGE_PATH = `/api${routes.resetPassword.path}`;

const style = `
:root { color-scheme: light dark; --ground: #f8fafc; --glow: #d1fae5; --card: #fff; --text: #1e293b;
  --quiet: #64748b; --accent: #047857; --error: #b91c1c; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0f172a; --glow: #064e3b; --card: #1e293b; --text: #f1f5f9; --quiet: #94a3b8;
    --accent: #34d399; --error: #fca5a5; }
}
* { box-sizing: border-box; }
body { display: grid; place-items: center; min-height: 100vh; margin: 0; padding: 16px;
  color: var(--text); background: linear-gradient(var(--glow), var(--ground));
  font: 1rem/1.5 Inter, system-ui, sans-serif; }
main { width: min(100%, 26rem); padding: 24px; border-radius: 24px; background: var(--card);
  box-shadow: 0 8px 30px #0f172a14; overflow-wrap: anywhere; }
h1 { margin: 4px 0 16px; font-size: 1.5rem; line-height: 1.25; }
p { margin: 0; }
.name { color: var(--accent); font-weight: 700; }
label[for] { font-weight: 600; }
#password, button { width: 100%; min-height: 48px; border-radius: 16px; font: inherit; }
#password { margin: 6px 0; padding: 0 14px; border: 1px solid var(--quiet); color: inherit; background: none; }
#hint, #done { color: var(--quiet); }
#problem { color: var(--error); }
.show { display: flex; align-items: center; gap: 10px; min-height: 44px; margin-bottom: 8px; }
#show { width: 20px; height: 20px; margin: 0; accent-color: #047857; }
button { border: 0; color: #fff; background: #047857; font-weight: 600; cursor: pointer; }
button:active, button:disabled { background: #065f46; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
h1:focus-visible { outline: none; }
`;

const script = `
const [form, heading, password, show, problem, button, done] =
  ['form', 'h1', '#password', '#show', '#problem', 'button', '#done'].map((part) => document.querySelector(part));
show.onchange = () => { password.type = show.checked ? 'text' : 'password'; };
async function save() {
  if (!location.hash) return 'This link is incomplete. Open the whole link from your e-mail.';
  if (password.value.length < password.minLength) return 'Use at least ' + password.minLength + ' characters.';
  try {
    const answer = await fetch(location.pathname, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: location.hash.slice(1), password: password.value }),
    });
    return answer.ok ? '' : (await answer.json()).error.message;
  } catch {
    return 'The college could not be reached. Check your connection and try again.';
  }
}
form.onsubmit = async (event) => {
  event.preventDefault();
  button.disabled = true;
  problem.textContent = await save();
  button.disabled = false;
  if (problem.textContent) return;
  form.hidden = true;
  done.hidden = false;
  heading.textContent = 'Your password is set';
  heading.focus();
  history.replaceState(null, '', location.pathname);
};
`;

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Choose a password · Lectern</title>
<link rel="icon" href="data:,">
<style>${style}</style>
<main>
  <p class="name">Lectern</p>
  <h1 tabindex="-1">Choose a password</h1>
  <noscript>This page needs JavaScript.</noscript>
  <form novalidate>
    <label for="password">New password</label>
    <input id="password" type="password" autocomplete="new-password" autocapitalize="none" aria-describedby="hint problem"
      minlength="${limits.passwordMinCharacters}" maxlength="${limits.passwordMaxCharacters}" required>
    <p id="hint">${limits.passwordMinCharacters} characters or more. Your devices will ask you to sign in again.</p>
    <p id="problem" role="alert"></p>
    <label class="show"><input id="show" type="checkbox">Show password</label>
    <button>Save password</button>
  </form>
  <p id="done" hidden>Go back to the Lectern app and sign in with it.</p>
</main>
<script>${script}</script>
</html>`;

const allow = (source: string): string => `'sha256-${hash('sha256', source, 'base64')}'`;

const policy = [
  "default-src 'none'",
  `style-src ${allow(style)}`,
  `script-src ${allow(script)}`,
  'img-src data:',
  "connect-src 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const serveResetPage: RequestHandler = (_req, res) => {
  res.set({ 'Content-Security-Policy': policy, 'Referrer-Policy': 'no-referrer' }).send(page);
};
