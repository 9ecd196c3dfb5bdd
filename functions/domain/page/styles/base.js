import { css } from './css.js';

export const BASE_STYLES = css`
  :root {
    --sans: system-ui, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
    --radius: 0.875rem;
    color-scheme: only light;
    -webkit-text-size-adjust: 100%;
  }
  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
  }
  body {
    background: var(--surface);
    color: var(--text);
    font: 1.0625rem/1.6 var(--sans);
    overflow-wrap: break-word;
  }
  h1,
  h2,
  h3 {
    font-family: var(--heading-font);
    font-weight: var(--heading-weight);
    line-height: 1.2;
  }
  h1,
  h2 {
    color: var(--primary-text);
    text-wrap: balance;
  }
  a,
  summary {
    color: var(--primary-text);
    text-underline-offset: 0.2em;
  }
  summary {
    padding: 0.7rem 0;
    font-weight: 600;
    list-style: none;
    cursor: pointer;
  }
  summary::-webkit-details-marker {
    display: none;
  }
  summary::after {
    content: '';
    display: inline-block;
    margin-left: 0.7em;
    padding: 0.2em;
    border: solid;
    border-width: 0 2px 2px 0;
    transform: translateY(-0.2em) rotate(45deg);
  }
  [open] > summary::after {
    transform: rotate(225deg);
  }
  /* Two rings, so that one of them contrasts with any background. */
  :focus-visible {
    outline: 2px solid var(--text);
    outline-offset: 2px;
    box-shadow: 0 0 0 6px var(--surface);
  }
  .text {
    white-space: pre-line;
  }
  .text + .text {
    margin-top: 0.8em;
  }
  .button {
    display: inline-grid;
    place-content: center;
    min-height: 3.25rem;
    padding: 0.5rem 1.4rem;
    border: 2px solid var(--primary-text);
    border-radius: var(--radius);
    background: var(--primary);
    color: var(--on-primary);
    font: var(--heading-weight) 1.0625rem/1.2 var(--heading-font);
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button:hover {
    text-decoration: underline;
  }
  .button:active {
    transform: translateY(1px);
  }
`;
