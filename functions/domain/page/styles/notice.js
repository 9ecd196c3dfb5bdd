import { css } from './css.js';

export const NOTICE_STYLES = css`
  body {
    padding-bottom: 3rem;
    background: var(--tint);
  }
  header {
    padding: 2rem 1.5rem 5rem;
    border-bottom: 6px solid var(--accent);
    background: var(--primary);
    color: var(--on-primary);
    font: var(--heading-weight) 1.5rem/1.2 var(--heading-font);
    text-align: center;
  }
  main {
    display: grid;
    gap: 1rem;
    width: min(36rem, 100% - 2rem);
    margin: -3.5rem auto 0;
    padding: clamp(1.25rem, 5vw, 2.5rem);
    border: 1px solid var(--border);
    border-radius: 1.25rem;
    background: var(--surface);
  }
  h1 {
    font-size: 1.75rem;
  }
  .text + .text {
    margin: 0;
  }
  footer {
    width: min(36rem, 100% - 2rem);
    margin: 1.5rem auto 0;
    font-size: 0.875rem;
    text-align: center;
  }
  .exit-link {
    justify-self: start;
    padding: 0.65rem 0;
    font-weight: 600;
  }
`;
