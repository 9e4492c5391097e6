/** In the colours of the app. */
export const stylesheet = `
:root {
  color-scheme: light dark;
  --background: light-dark(#F4F6F4, #0D1210);
  --card: light-dark(#FFFFFF, #18201D);
  --ink: light-dark(#101815, #EDF2EF);
  --muted: light-dark(#5B6762, #9AA8A1);
  --line: light-dark(#E3E8E5, #28332F);
  --accent: light-dark(#0B6B4F, #4FD1A1);
  --accent-tint: light-dark(#E0F2EA, #143529);
  --warning: light-dark(#935600, #F2B24C);
  --warning-tint: light-dark(#FDF0D8, #3A2B0E);
  --danger: light-dark(#B92F25, #FF8D82);
  --danger-tint: light-dark(#FCE6E3, #40191A);
}

* { box-sizing: border-box; margin: 0; min-width: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
body { background: var(--background); color: var(--ink); font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
header { background: var(--card); border-bottom: 1px solid var(--line); }
header > div { min-height: 60px; padding: 0 16px; }
header > div, main { max-width: 760px; margin: auto; }
main { display: grid; gap: 16px; padding: 24px 16px; }
h1 { font-size: 1.6rem; letter-spacing: -0.02em; line-height: 1.25; }
h2 { font-size: 1.1rem; }
ul, ol { list-style: none; padding: 0; }
a { color: var(--accent); font-weight: 600; text-decoration: none; }

label { display: grid; gap: 4px; font-weight: 600; }
input, textarea, button { min-height: 44px; border-radius: 12px; font: inherit; }
input, textarea { padding: 10px 12px; border: 1px solid var(--muted); background: none; font-weight: 400; }
textarea { resize: vertical; }
button { padding: 0 18px; border: 0; background: var(--accent); color: var(--card); font-weight: 600; cursor: pointer; }
button:hover { opacity: 0.88; }
button.secondary { background: var(--accent-tint); color: var(--accent); }
button.quiet { padding: 0 4px; background: none; color: var(--accent); }
[role='alert'] { padding: 12px 16px; border-radius: 12px; background: var(--danger-tint); color: var(--danger); }

.stack { display: grid; gap: 12px; }
.inline { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.spread { justify-content: space-between; }
.card { padding: 20px; border-radius: 16px; background: var(--card); }
.narrow { width: min(100%, 420px); margin: 8vh auto 0; }
.empty { padding: 48px 20px; text-align: center; }
.muted { color: var(--muted); font-size: 0.875rem; font-weight: 400; }
.brand { color: var(--ink); font-weight: 700; }
.brand span { color: var(--accent); }
.badge { padding: 3px 10px; border-radius: 12px; font-size: 0.8rem; font-weight: 600; }
.badge { background: var(--accent-tint); color: var(--accent); }
.badge.waiting { background: var(--warning-tint); color: var(--warning); }

.queue { padding: 4px 20px; }
.queue li + li { border-top: 1px solid var(--line); }
.queue a { display: grid; gap: 2px; padding: 14px 0; color: inherit; }
.queue a:hover strong { color: var(--accent); }
.excerpt { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }

.thread li { display: grid; justify-self: start; justify-items: start; gap: 4px; max-width: 85%; }
.thread p { padding: 10px 14px; border-radius: 16px; background: var(--card); white-space: pre-wrap; }
.thread .assistant p { border: 1px solid var(--line); background: none; color: var(--muted); }
.thread .agent p { background: var(--accent); color: var(--card); }
.thread .agent, .thread .assistant { justify-self: end; justify-items: end; }
.thread .event { justify-self: center; text-align: center; }
`;
