import { css } from './css.js';

/** Full-width bands in the brand's colours, large type and cards. */
export const BANNER_STYLES = css`
  :root {
    --gutter: max(1.25rem, 5vw, 50vw - 35rem);
    --section-gap: clamp(2.25rem, 6vw, 4.5rem);
  }
  .hero,
  section,
  footer {
    padding: var(--section-gap) var(--gutter);
  }
  #join {
    background: var(--primary);
    color: var(--on-primary);
  }
  section:nth-child(even) {
    background: var(--tint);
  }
  h2 {
    margin-bottom: 0.8em;
    font-size: clamp(1.6rem, 4vw, 2.5rem);
  }
  #priorities h2 {
    font-size: 1rem;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .priorities {
    max-width: 52rem;
    padding-left: 0.8em;
    border-left: 0.375rem solid var(--accent);
    font-size: clamp(1.125rem, 2vw, 1.35rem);
  }
  .priorities.short {
    max-width: none;
    font-size: clamp(1.45rem, 3.6vw, 2.6rem);
  }
  .bio,
  .actions {
    max-width: 46rem;
  }
  .positions,
  .events {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
    gap: 1rem;
  }
  .positions > li,
  .events li {
    padding: clamp(1.1rem, 2.5vw, 1.6rem);
    border: 1px solid var(--border);
    border-radius: 1.125rem;
    background: var(--surface);
  }
  .positions h3 {
    color: var(--primary-text);
    font-size: 1.3rem;
  }
  .events {
    align-items: start;
  }
  .events li {
    max-width: 36rem;
    padding-bottom: 0.6rem;
  }
  .date {
    border-radius: var(--radius);
    background: var(--primary);
    color: var(--on-primary);
  }
  .actions li {
    position: relative;
    margin-left: 0.4rem;
    padding: 0 0 1.5rem 1.5rem;
    border-left: 2px solid var(--border);
  }
  .actions li:last-child {
    padding-bottom: 0.25rem;
  }
  .actions li::before {
    content: '';
    position: absolute;
    top: 0.4rem;
    left: calc(-0.5rem - 1px);
    border: 0.5rem solid var(--accent);
    border-radius: 50%;
  }
  .form-section {
    display: grid;
    gap: 1.5rem;
  }
  .form-section h2 {
    margin-bottom: 0.3em;
  }
  #join h2 {
    color: inherit;
  }
  form {
    padding: clamp(1.1rem, 3vw, 2rem);
    border: 1px solid var(--border);
    border-radius: 1.25rem;
    background: var(--surface);
  }
  footer {
    padding-block: 2rem;
    border-top: 1px solid var(--border);
  }
  @media (min-width: 60rem) {
    #bio,
    #actions,
    #contacts,
    .form-section {
      display: grid;
      grid-template-columns: 1fr 2fr;
      gap: 3rem;
    }
    .bio {
      font-size: 1.2rem;
    }
  }
`;
