import { getSnapshotMode } from '../../../functions/domain/page/visibleContent.js';
import { useNow } from '../useNow.js';
import { useProfile } from '../useProfile.js';
import { usePageEditor } from './usePageEditor.js';

/** Returns the result of getPageMode for the page in the editor. */
export function usePageMode() {
  return getSnapshotMode({ profile: useProfile(), page: usePageEditor().page }, useNow());
}
