export const PAGE_STYLES = `
  :root { color-scheme: light dark; --page: #f3f5f4; --surface: #fff; --text: #15211d;
    --muted: #4f5f59; --border: #c9d4cf; --brand: #0b5d46; --on-brand: #fff;
    --notice: #fff3d1; --on-notice: #6b4100 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e1513; --surface: #19231f; --text: #eef4f1; --muted: #a3b3ac;
      --border: #37463f; --brand: #6fd9b4; --on-brand: #06241a; --notice: #3a2d0c;
      --on-notice: #ffd166 }
  }
  * { box-sizing: border-box }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.45 system-ui, sans-serif }
  header { padding: 16px 20px; background: #0b5d46; color: #fff; font-weight: 700;
    display: flex; justify-content: space-between; align-items: center }
  header small { font-weight: 500 }
  main { max-width: 440px; margin: 0 auto; padding: 16px; display: grid; gap: 14px }
  h1, h2, p { margin: 0 }
  h1 { font-size: 32px }
  h2, label, .muted { color: var(--muted); font-size: 14px; font-weight: 500 }
  .notice { padding: 10px 14px; border-radius: 10px; background: var(--notice);
    color: var(--on-notice); font-size: 14px }
  .panel { padding: 18px; border-radius: 14px; background: var(--surface); display: grid; gap: 12px }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--border);
    border-radius: 10px; background: none; color: var(--text); font: inherit; font-size: 16px }
  label input { margin-top: 4px }
  button { cursor: pointer }
  button[type='submit'] { border: 0; background: var(--brand); color: var(--on-brand); font-weight: 700 }
  button[data-card] { display: flex; justify-content: space-between; align-items: center; gap: 8px }
`;
