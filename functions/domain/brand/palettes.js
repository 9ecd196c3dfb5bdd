/** Ready-made colour sets, each `[primary, accent, …]`, across the political spectrum. */
export const BRAND_PALETTES = {
  navy_gold: ['#1D3461', '#F2B544'],
  blue_red: ['#12284C', '#D7263D', '#8FB8E8'],
  crimson: ['#A3162B', '#F7E7CE', '#22223B'],
  royal_blue: ['#1747C8', '#BFE3FF'],
  forest: ['#17493B', '#C5E063', '#F2A65A'],
  plum: ['#4A2166', '#FFC2A1', '#E85D75'],
  orange: ['#25282F', '#FF8A1F'],
  teal: ['#075E68', '#FFD166', '#EF6F6C'],
};
