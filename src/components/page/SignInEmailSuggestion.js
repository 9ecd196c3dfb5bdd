import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Column from '../../design/Column.js';
import { SPACING } from '../../design/tokens.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { strings } from '../../i18n/strings.js';

/** Offers the sign-in address as a contact method while the page has no email address. */
export default function SignInEmailSuggestion() {
  const { email, services } = useWorkspace();
  const { items, saveItem } = usePageItems('contacts');
  if (!email || items.some(({ type }) => type === 'email')) return null;

  return (
    <Column style={{ paddingTop: SPACING.md }}>
      <ChipGroup>
        <Chip
          isSuggestion
          icon="add"
          label={strings.page.contacts.useSignInEmail(email)}
          onPress={() => saveItem({ id: services.createId(), type: 'email', value: email })}
        />
      </ChipGroup>
    </Column>
  );
}
