import { css } from './css.js';

/** What the three layouts share. */
export const CONTENT_STYLES = css`
  body {
    display: flex;
    flex-direction: column;
    min-height: 100vh;
  }
  main {
    flex: 1;
  }
  ul {
    padding: 0;
    list-style: none;
  }
  h3 {
    font-size: 1.2rem;
  }
  time,
  dt,
  .region,
  footer {
    font: 0.9375rem/1.5 var(--sans);
  }
  time,
  dt,
  footer {
    color: var(--muted);
  }
  nav {
    display: none;
    flex-wrap: wrap;
    font: 600 0.9375rem/1.5 var(--sans);
  }
  nav a {
    padding: 0.75rem 0;
    text-decoration: none;
  }
  nav a:hover {
    text-decoration: underline;
  }
  .hero-text {
    max-width: 100%;
  }
  .photo {
    flex: none;
    height: auto;
    aspect-ratio: 1;
    background: var(--accent);
    object-fit: cover;
  }
  .logo {
    display: block;
    flex: none;
    object-fit: contain;
    object-position: left;
  }
  .office,
  .election,
  .priorities.short,
  .date b {
    font-family: var(--heading-font);
    font-weight: var(--heading-weight);
    line-height: 1.3;
  }
  .office,
  .region,
  .headline,
  .form-section h2 + p {
    text-wrap: balance;
  }
  .election {
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 0.625rem;
    margin-top: 1.5rem;
  }
  .buttons .button {
    flex: auto;
  }
  .buttons .button:first-child:nth-last-child(3) {
    flex-basis: var(--main-button-width, 100%);
  }
  .buttons .button + .button {
    background: none;
    color: var(--primary-text);
  }
  .position-title {
    display: flex;
    flex-wrap: wrap;
    gap: 0.4rem 1rem;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 0.35rem;
  }
  .status {
    padding: 0.15rem 0.7rem;
    border-radius: 1rem;
    background: #e9ebee;
    color: #363d47;
    font: 600 0.8125rem/1.5 var(--sans);
  }
  .delivered {
    background: #dcf0e3;
    color: #14562e;
  }
  .delivered::before {
    content: '✓ ' / '';
  }
  .in_progress {
    background: #fcebcb;
    color: #6e3c00;
  }
  .not_achieved {
    background: #fbe3e0;
    color: #8c1d18;
  }
  .progress {
    margin-bottom: 1.25rem;
    font-family: var(--sans);
  }
  progress {
    display: block;
    width: 100%;
    height: 0.625rem;
    margin-top: 0.4rem;
    overflow: hidden;
    border: 0;
    border-radius: var(--radius);
    background: var(--border);
    appearance: none;
  }
  ::-webkit-progress-bar {
    background: none;
  }
  ::-webkit-progress-value {
    background: var(--primary-text);
  }
  ::-moz-progress-bar {
    background: var(--primary-text);
  }
  .evidence {
    margin-top: 0.75rem;
    padding-left: 0.75rem;
    border-left: 2px solid var(--fourth);
    font: 0.9375rem/1.5 var(--sans);
  }
  .evidence time {
    display: block;
  }
  .events li {
    display: flex;
    gap: 1rem;
    align-items: start;
  }
  .events time {
    display: block;
    margin-top: 0.25rem;
  }
  .events a {
    display: inline-block;
    padding: 0.7rem 0;
    font: 600 0.9375rem/1.5 var(--sans);
  }
  .repeats {
    font: 0.9375rem/1.5 var(--sans);
  }
  .events .repeats a {
    display: block;
    margin: 0;
    font-weight: 400;
  }
  .date {
    flex: none;
    width: 3.75rem;
    padding: 0.5rem 0 0.3rem;
    font: 600 0.8125rem/1.2 var(--sans);
    text-align: center;
    text-transform: uppercase;
  }
  .date b {
    display: block;
    font-size: 1.625rem;
  }
  .contacts {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
    gap: 1.25rem 2rem;
  }
  .contacts a {
    display: inline-block;
    max-width: 100%;
    margin: -0.6rem 0;
    padding: 0.6rem 0;
    font-weight: 600;
  }
  footer,
  .footer-links {
    display: flex;
    flex-wrap: wrap;
    gap: 0.75rem 1.5rem;
    align-items: center;
    justify-content: space-between;
  }
  footer a {
    padding: 0.75rem 0;
  }
  .disclaimer {
    padding: 0.5rem 1rem;
    border: 1px solid;
    color: var(--text);
  }
  .printed-url {
    display: none;
  }
`;
