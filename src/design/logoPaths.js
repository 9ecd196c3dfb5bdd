// The logo, a speaker at a lectern. The app draws it, and scripts/buildIcons.js exports it.

export const LOGO_SIZE = 100;

export const LOGO_PATHS = [
  { fill: '#F5C477', d: 'M50 14a8.5 8.5 0 1 1 0 17 8.5 8.5 0 0 1 0-17z' },
  { fill: '#F5C477', d: 'M33 45c0-7 5.5-11.5 12-11.5h10c6.5 0 12 4.5 12 11.5z' },
  {
    fill: '#FFFFFF',
    d: 'M25 48h50a2 2 0 0 1 2 2.5l-1.5 5a2 2 0 0 1-2 1.5h-47a2 2 0 0 1-2-1.5l-1.5-5a2 2 0 0 1 2-2.5z',
  },
  { fill: '#FFFFFF', d: 'M33 60h34l-3.5 20H67a3 3 0 0 1 0 6H33a3 3 0 0 1 0-6h3.5z' },
];
