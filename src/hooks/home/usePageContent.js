import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { useRecords } from '../useRecords.js';

/** Returns the page for reading. Unlike useSingleton, it does not render a covered screen. */
export function usePageContent() {
  return useRecords(PUBLIC_PAGE)[0] ?? PUBLIC_PAGE.defaults;
}
