import FieldFrame from '../../design/FieldFrame.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts.form;

/** Renders nothing for a role with one scope. */
export default function ContactScopeField({
  value,
  onChange,
  label = text.scope,
  officialHint = text.officeOnly,
}) {
  const { scopes } = useScope();
  if (scopes.length === 1) return null;
  return (
    <FieldFrame label={label} hint={value === 'official' ? officialHint : null}>
      <SegmentedControl
        options={scopes.map((scope) => ({ value: scope, label: strings.roles.scopes[scope] }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
