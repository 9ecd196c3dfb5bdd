// Stack items that several templates share. docs/designs.md describes the template format.

export const KICKER = {
  slot: 'kicker',
  size: 4.2,
  isUppercase: true,
  tracking: 0.12,
  color: 'accent',
};
export const NAME = {
  slot: 'name',
  size: 5,
  lines: 1.5,
  isUppercase: true,
  tracking: 0.05,
  color: 'accent',
  gap: 5,
};
export const OFFICE = { slot: 'office', size: 3.8, lines: 1.6, weight: 'body', gap: 0.8 };
export const DETAILS = { slot: 'details', size: 4.6, lines: 3, weight: 'body' };
export const QUOTE_MARK = { type: 'quoteMark', size: 10, color: 'accent' };
export const SHORT_RULE = { type: 'rule', size: 1, length: 14, color: 'accent', gap: 4 };
export const STARS = { type: 'icon', name: 'star', count: 3, size: 7, color: 'accent' };
export const BUTTON = {
  slot: 'action',
  size: 4.8,
  lines: 1.5,
  plate: 'accent',
  isPill: true,
  gap: 5,
};

/** Returns a line of text after an icon in a disc. */
export function buildIconRow(slot, icon) {
  return { slot, size: 4.8, lines: 2, gap: 2.4, marker: { icon, fill: 'accent' } };
}

export const DATE_ROW = buildIconRow('date', 'calendar');
export const LOCATION_ROW = buildIconRow('location', 'location');
