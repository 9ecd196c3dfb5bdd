import { css } from './css.js';

/** A centred masthead, serif text, rules instead of boxes, and headings in the margin. */
export const EDITORIAL_STYLES = css`
  :root {
    --radius: 0rem;
    --gutter: max(1.25rem, 5vw, 50vw - 32rem);
    --section-gap: clamp(2rem, 5vw, 3.5rem);
    --rule: 1px solid #cfc8bb;
  }
  body {
    padding: 0 var(--gutter);
    background: var(--warm);
    font:
      clamp(1.125rem, 2vw, 1.25rem) / 1.6 Charter,
      'Bitstream Charter',
      Georgia,
      serif;
  }
  .masthead {
    padding: var(--section-gap) 0 1.5rem;
    border-bottom: 4px double var(--text);
    text-align: center;
  }
  .logo {
    margin: 0 auto 1rem;
    object-position: center;
  }
  h1 {
    font-size: clamp(2.6rem, 1.25rem + 7vw, 6rem);
    letter-spacing: -0.02em;
    line-height: 1.05;
  }
  h1.long {
    font-size: clamp(1.9rem, 5vw, 3.75rem);
  }
  .office {
    margin: 0.5rem 0;
    font: inherit;
    font-size: 1.25em;
    font-style: italic;
    line-height: 1.3;
  }
  .region,
  nav {
    font-size: 0.8125rem;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  .hero {
    display: grid;
    gap: 1.75rem;
    justify-items: center;
    padding: var(--section-gap) 0;
    text-align: center;
  }
  .photo {
    width: clamp(13rem, 32vw, 22rem);
    aspect-ratio: 5/6;
    border-bottom: 0.5rem solid var(--primary-text);
    border-radius: 11rem 11rem 0 0;
  }
  .election {
    margin-bottom: 0.75rem;
    color: var(--primary-text);
    font-size: 0.9375rem;
  }
  .headline {
    font-size: clamp(1.65rem, 4vw, 3rem);
    letter-spacing: -0.015em;
    line-height: 1.15;
    text-wrap: balance;
  }
  .buttons {
    justify-content: center;
  }
  section,
  footer {
    padding: 1.25rem 0 var(--section-gap);
    border-top: 1px solid var(--text);
  }
  h2 {
    margin-bottom: 1.25rem;
    font-size: 1.5rem;
  }
  h2::after {
    content: '';
    display: block;
    width: 2.5rem;
    margin-top: 0.6rem;
    border-top: 4px solid var(--accent);
  }
  h3 {
    font-size: 1.15em;
  }
  .priorities.short {
    font: inherit;
    font-size: clamp(1.4rem, 3vw, 2.1rem);
    font-style: italic;
    line-height: 1.35;
  }
  .bio {
    display: flow-root;
  }
  .bio p:first-child::first-letter {
    color: var(--primary-text);
    font-weight: 700;
  }
  @supports (initial-letter: 2) {
    .bio p:first-child::first-letter {
      margin-inline-end: 0.4rem;
      initial-letter: 2;
    }
  }
  .positions > li {
    position: relative;
    padding-left: 2.5em;
    counter-increment: position;
  }
  .positions > li::before {
    content: counter(position);
    position: absolute;
    left: 0;
    color: var(--primary-text);
    font-size: 1.6em;
    font-style: italic;
    line-height: 0.9;
  }
  .positions > li + li,
  .actions li + li,
  .events li + li {
    margin-top: 1.25rem;
    padding-top: 1.25rem;
    border-top: var(--rule);
  }
  .events a {
    margin-bottom: -0.7rem;
  }
  .date {
    border-block: 2px solid var(--third);
    color: var(--primary-text);
  }
  form {
    margin-top: 1.25rem;
  }
  footer {
    border-top: 4px double var(--text);
  }
  @media (min-width: 40rem) {
    .hero {
      display: flex;
      gap: 5vw;
      align-items: center;
      justify-content: center;
    }
    .photo + .hero-text {
      text-align: start;
    }
    .photo + .hero-text .buttons {
      justify-content: start;
    }
    .buttons .button {
      --main-button-width: auto;
      flex: initial;
    }
    .actions li {
      position: relative;
      padding-left: 11rem;
    }
    .actions time {
      position: absolute;
      left: 0;
      width: 10rem;
      margin-top: 0.2rem;
    }
    form .button {
      justify-self: start;
      min-width: 14rem;
    }
  }
  @media (min-width: 60rem) {
    nav {
      display: flex;
      gap: 0 2.25rem;
      justify-content: center;
      border-bottom: var(--rule);
    }
    section {
      display: grid;
      grid-template-columns: 15rem 1fr;
      gap: 3rem;
      padding-top: 2rem;
    }
    form {
      margin: 0;
    }
  }
`;
