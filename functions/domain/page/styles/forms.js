import { css } from './css.js';

export const FORM_STYLES = css`
  form {
    display: grid;
    gap: 1rem;
    color: var(--text);
    font: 1rem/1.5 var(--sans);
  }
  label {
    display: block;
    font-weight: 600;
  }
  input,
  textarea {
    display: block;
    width: 100%;
    margin-top: 0.3rem;
    padding: 0.75rem;
    border: 1px solid #6b7280;
    border-radius: calc(var(--radius) * 0.7);
    background: var(--surface);
    color: inherit;
    font: inherit;
  }
  textarea {
    resize: vertical;
  }
  form details {
    border-bottom: 1px solid var(--border);
  }
  .checkbox {
    display: flex;
    gap: 0.75rem;
    padding: 0.75rem 0;
    font-weight: 400;
  }
  .checkbox input {
    flex: none;
    width: 1.5rem;
    height: 1.5rem;
    margin: 0;
    accent-color: var(--primary-text);
  }
  .note {
    color: var(--muted);
    font-size: 0.875rem;
  }
  .error {
    margin-top: 0.3rem;
    color: #a3201a;
    font-weight: 600;
  }
  .alert {
    padding: 0.75rem 1rem;
    border-left: 4px solid;
    background: #fdecea;
  }
  [aria-invalid] {
    border: 2px solid #a3201a;
  }
  .secondary-field {
    display: none;
  }
  /* The name and the email address share a row. */
  @media (min-width: 48rem) {
    .form-section form {
      grid-template-columns: 1fr 1fr;
    }
    .form-section form > :nth-child(n + 3) {
      grid-column: span 2;
    }
  }
`;
