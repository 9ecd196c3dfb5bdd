import { css } from './css.js';

/** Printers drop backgrounds, so text on a brand colour becomes text on white. */
export const PRINT_STYLES = css`
  @media print {
    @page {
      margin: 16mm;
    }
    :root {
      --primary: #fff;
      --tint: #fff;
      --warm: #fff;
      --on-primary: var(--primary-text);
      --accent-on-primary: var(--primary-text);
      --gutter: 0.75rem;
      --section-gap: 1.25rem;
      font-size: 10pt;
    }
    body {
      display: block;
      min-height: 0;
    }
    header nav,
    .buttons,
    .top-bar .button,
    .top-bar:has(.wordmark),
    main .form-section,
    .footer-links,
    .events a,
    summary {
      display: none;
    }
    ::details-content {
      content-visibility: visible;
    }
    .events .repeats a {
      padding: 0;
      text-decoration: none;
    }
    li,
    dl,
    footer {
      break-inside: avoid;
    }
    h2 {
      break-after: avoid;
    }
    progress {
      print-color-adjust: exact;
    }
    .printed-url {
      display: block;
      font-weight: 700;
    }
  }
`;

export const PREVIEW_STYLES = css`
  a {
    pointer-events: none;
  }
`;
