import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { getDisclaimer } from '../../../functions/domain/page/disclaimer.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

/** Moves a draft between campaign and official work. Renders nothing for a role with one scope. */
export default function DraftScopeControl({ draft, updateDraft }) {
  const { scopes } = useScope();
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  if (scopes.length === 1) return null;

  function selectScope(scope) {
    if (scope === draft.scope) return;
    // Each scope has its own purposes and its own sponsor in the disclaimer.
    const disclaimer = draft.disclaimer && getDisclaimer({ profile, page, scope });
    updateDraft({ scope, purpose: null, disclaimer });
  }

  const options = scopes.map((value) => ({ value, label: strings.roles.scopes[value] }));
  return <SegmentedControl options={options} value={draft.scope} onChange={selectScope} />;
}
