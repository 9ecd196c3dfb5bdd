// The logo, a lectern with a microphone. The app draws it, and scripts/buildIcons.js exports it.

export const LOGO_SIZE = 100;

export const LOGO_PATHS = [
  {
    fill: '#FFFFFF',
    d: 'M24 41h52a3 3 0 0 1 2.8 4l-2.4 6.5a3 3 0 0 1-2.8 2H26.4a3 3 0 0 1-2.8-2L21.2 45a3 3 0 0 1 2.8-4z',
  },
  { fill: '#FFFFFF', d: 'M34 57h32l-4.5 20H66a3 3 0 0 1 0 6H34a3 3 0 0 1 0-6h4.5z' },
  { fill: '#FFFFFF', d: 'M43 42v-5c0-6 3.5-10.5 9.5-13l1.5 3.6c-4.6 2-7 5-7 9.4v5z' },
  {
    fill: '#F5C477',
    d: 'M53.5 20.3l5.5-2.4a5.2 5.2 0 0 1 4.2 9.5l-5.5 2.4a5.2 5.2 0 0 1-4.2-9.5z',
  },
];
