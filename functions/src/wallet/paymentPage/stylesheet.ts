/** Repeats the app's theme, so that the page looks like the sheet around it. Provider forms use these classes. */
export const STYLESHEET = `
:root { --surface: #fff; --muted: #eef2f0; --border: #e1e7e4; --control: #7c8893; --text: #0b1c2d; --secondary: #56636f;
  --primary: #0a6a4b; --on-primary: #fff; --primary-container: #e5f3ec; --error: #c22b2b; --error-container: #fdecec; }
:root.dark { color-scheme: dark; --surface: #141d2d; --muted: #1d283a; --border: #263247; --text: #f5f8fa; --secondary: #a2aebd;
  --primary: #3dd6a0; --on-primary: #04281c; --primary-container: #11332d; --error: #ff8a8a; --error-container: #3d1b20; }
* { box-sizing: border-box; margin: 0; }
body { background: var(--surface); color: var(--text); font: 15px/21px -apple-system, Roboto, Helvetica, Arial, sans-serif; }
main { max-width: 480px; margin: auto; padding: 4px 20px 24px; }
main, form, .stack { display: flex; flex-direction: column; gap: 12px; }
h1 { font-size: 22px; line-height: 28px; letter-spacing: -0.4px; }
h2 { font-size: 17px; line-height: 22px; }
.summary { padding: 16px; border-radius: 20px; background: var(--muted); }
.summary .amount { font-size: 28px; line-height: 34px; font-variant-numeric: tabular-nums; }
.note { color: var(--secondary); font-size: 13px; line-height: 18px; }
.error { color: var(--error); font-size: 13px; line-height: 18px; }
.error:empty { display: none; }
.centered { align-items: center; text-align: center; }
.label { display: flex; flex-direction: column; gap: 6px; color: var(--secondary); font-size: 13px; font-weight: 500; }
.field { min-height: 52px; width: 100%; padding: 14px 16px; border: 1px solid var(--control); border-radius: 14px;
  background: var(--surface); color: var(--text); font: inherit; font-size: 16px; }
.button { display: flex; align-items: center; justify-content: center; min-height: 52px; width: 100%; padding: 8px 16px; border: 0; border-radius: 14px;
  background: var(--primary); color: var(--on-primary); font: inherit; font-size: 16px; font-weight: 600; text-decoration: none; }
.button:active { opacity: 0.8; }
.button:disabled { opacity: 0.5; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.challenge { width: 100%; height: 480px; border: 0; }
.outcome { padding-top: 56px; }
.outcome svg { width: 88px; height: 88px; padding: 24px; border-radius: 50%; background: var(--primary-container);
  fill: none; stroke: var(--primary); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.outcome.declined svg, .outcome.expired svg { background: var(--error-container); stroke: var(--error); }
.outcome p { color: var(--secondary); }
.outcome .reason { color: var(--text); font-weight: 600; }
`;
