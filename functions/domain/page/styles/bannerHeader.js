import { css } from './css.js';

/** A bar that keeps the name and the main form in reach, above a hero in the brand's colours. */
export const BANNER_HEADER_STYLES = css`
  /* Without a box of its own, the header does not confine the sticky bar. */
  header {
    display: contents;
  }
  .top-bar {
    display: flex;
    gap: 1rem;
    align-items: center;
    justify-content: space-between;
    padding: 0.5rem var(--gutter);
    border-bottom: 1px solid var(--border);
    background: var(--surface);
  }
  .wordmark {
    display: -webkit-box;
    max-width: 16rem;
    overflow: hidden;
    color: var(--primary-text);
    font: var(--heading-weight) 1.125rem/1.25 var(--heading-font);
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .top-bar .button {
    flex: none;
    min-height: 2.75rem;
    padding-inline: 1rem;
    font-size: 1rem;
  }
  .hero {
    display: grid;
    gap: 1.75rem;
    border-bottom: 0.5rem solid var(--accent);
    background: var(--primary);
    color: var(--on-primary);
  }
  .photo {
    width: clamp(9rem, 30vw, 24rem);
    border-radius: 20%;
    box-shadow:
      0 0 0 0.25rem var(--primary),
      0.6rem 0.6rem 0 0.1rem var(--third);
  }
  .election {
    margin-bottom: 0.5rem;
    color: var(--accent-on-primary);
    font-size: clamp(0.875rem, 2vw, 1.125rem);
  }
  h1 {
    color: inherit;
    font-size: clamp(2.6rem, 1.25rem + 6.5vw, 5.5rem);
    letter-spacing: -0.02em;
    line-height: 1.05;
  }
  h1.long {
    font-size: clamp(1.9rem, 5vw, 3.75rem);
  }
  .office {
    margin: 0.4rem 0 0.2rem;
    font-size: clamp(1.3rem, 3vw, 2rem);
  }
  .headline {
    max-width: 36rem;
    margin-top: 1.1rem;
    font-size: clamp(1.125rem, 2vw, 1.4rem);
    line-height: 1.45;
  }
  .buttons .button {
    border-color: var(--accent-on-primary);
    background: var(--accent);
    color: var(--on-accent);
  }
  .buttons .button + .button {
    border-color: currentcolor;
    color: inherit;
  }
  @media screen and (min-height: 30rem) {
    html {
      scroll-padding-top: 5rem;
    }
    .top-bar {
      position: sticky;
      top: 0;
      z-index: 1;
    }
  }
  @media (min-width: 40rem) {
    .hero {
      display: flex;
      flex-direction: row-reverse;
      gap: 5vw;
      align-items: center;
    }
    .hero-text {
      flex: 1;
    }
    .buttons .button {
      --main-button-width: auto;
      flex: initial;
    }
  }
  @media screen and (min-width: 68rem) {
    nav {
      display: flex;
      flex: 1;
      gap: 0 1.25rem;
      justify-content: end;
      margin-right: 0.5rem;
    }
    nav a {
      padding: 0.25rem 0;
    }
    .hero:not(:has(.photo)) {
      padding-block: 6rem;
      padding-right: 30vw;
      background-image: linear-gradient(
        105deg,
        transparent 74%,
        var(--third) 74.1% 76%,
        transparent 76.1% 78%,
        var(--accent) 78.1%
      );
    }
  }
`;
