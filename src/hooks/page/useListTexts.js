import { strings } from '../../i18n/strings.js';
import { usePageMode } from './usePageMode.js';

/** Returns the texts of the list `field`. An official page calls its positions commitments. */
export function useListTexts(field) {
  const { positionsHeading } = usePageMode();
  return strings.page[field === 'positions' ? positionsHeading : field];
}
