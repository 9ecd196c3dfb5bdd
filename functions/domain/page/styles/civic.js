import { css } from './css.js';

/** A profile card beside compact panels, for finding information quickly. */
export const CIVIC_STYLES = css`
  :root {
    --radius: 0.625rem;
    --gutter: clamp(1rem, 5vw, 3rem);
    --section-gap: 2rem;
    --padding: clamp(1rem, 3vw, 1.5rem);
  }
  body {
    border-top: 0.625rem solid var(--primary);
    background: var(--tint);
    font-size: 1rem;
  }
  header {
    padding: 1.5rem var(--gutter);
    border-bottom: 1px solid var(--border);
    background: var(--surface);
  }
  main,
  footer {
    padding: 0 var(--gutter) var(--section-gap);
  }
  .logo {
    margin-bottom: 1.25rem;
  }
  .hero {
    display: flex;
    gap: 1rem;
    align-items: center;
  }
  .photo {
    width: clamp(5rem, 22vw, 9rem);
    border-radius: 50%;
  }
  h1 {
    font-size: clamp(1.75rem, 7.5vw, 2.25rem);
    line-height: 1.1;
  }
  h1.long {
    font-size: 1.5rem;
  }
  .office {
    margin-top: 0.25rem;
    font-size: 1.125rem;
  }
  .region {
    color: var(--muted);
  }
  .headline,
  .election {
    margin-top: 1rem;
  }
  .election {
    padding: 0.6rem 0.8rem;
    border-left: 4px solid var(--accent);
    background: var(--tint);
    color: var(--primary-text);
    font-size: 0.875rem;
  }
  .buttons {
    margin-top: 1.25rem;
  }
  .buttons .button {
    padding-inline: 1rem;
  }
  .buttons .button + .button {
    border-color: var(--border);
    background: var(--tint);
  }
  section {
    padding-top: var(--section-gap);
  }
  section > h2 {
    margin-bottom: 0.75rem;
    font-size: 0.9375rem;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  h2 + div,
  .form-section {
    padding: var(--padding);
    border: 1px solid var(--border);
    border-radius: 1rem;
    background: var(--surface);
  }
  h3 {
    font-size: 1.125rem;
  }
  .priorities.short {
    font-size: clamp(1.2rem, 3vw, 1.5rem);
    line-height: 1.45;
  }
  .positions > li + li,
  .events li + li {
    margin-top: 1rem;
    padding-top: 1rem;
    border-top: 1px solid var(--border);
  }
  .events a {
    margin-bottom: -0.7rem;
  }
  .date {
    border: 1px solid var(--border);
    border-top: 0.375rem solid var(--third);
    border-radius: 0.5rem;
    color: var(--primary-text);
  }
  .actions {
    padding-left: 1rem;
    border-left: 3px solid var(--accent);
  }
  .actions li + li {
    margin-top: 1.25rem;
  }
  .form-section {
    display: grid;
    gap: 1.25rem;
    margin-top: var(--section-gap);
    border-top: 0.375rem solid var(--primary-text);
    scroll-margin: 1rem;
  }
  @media screen and (min-width: 60rem) {
    body {
      display: grid;
      grid-template-columns: 22rem minmax(0, 46rem);
      grid-template-rows: 1fr auto;
      gap: 0 2.5rem;
      align-items: start;
      justify-content: center;
      padding: 0.5rem 2rem 0;
      border-top-width: 1rem;
    }
    header {
      grid-row: span 2;
      margin: 2rem 0;
      padding: 1.75rem;
      border: 1px solid var(--border);
      border-radius: 1rem;
    }
    main,
    footer {
      padding-inline: 0;
    }
    .hero {
      display: grid;
    }
    .photo {
      margin: 0.4rem;
      box-shadow:
        0 0 0 0.2rem var(--surface),
        0 0 0 0.4rem var(--primary);
    }
    nav {
      display: grid;
      grid-template-columns: 1fr 1fr;
      gap: 0 1rem;
      margin: 1.25rem 0 -0.75rem;
      padding-top: 0.5rem;
      border-top: 1px solid var(--border);
    }
    nav a {
      padding: 0.5rem 0;
    }
  }
  @media screen and (min-width: 60rem) and (min-height: 54rem) {
    header {
      position: sticky;
      top: 1.5rem;
    }
  }
`;
