import AppText from '../../design/AppText.js';
import Column from '../../design/Column.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

/** Sets the scope of new work. Renders nothing for a role with one scope. */
export default function ScopeSwitch() {
  const { scope, scopes, setScope } = useScope();
  if (scopes.length === 1) return null;
  const options = scopes.map((value) => ({ value, label: strings.roles.scopes[value] }));
  return (
    <Column gap="xs">
      <SegmentedControl options={options} value={scope} onChange={setScope} />
      <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
        {strings.roles.scopeHints[scope]}
      </AppText>
    </Column>
  );
}
