import { useEffect } from 'react';
import { CONTACT_LISTS, CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { createContactActions } from '../../stores/contacts/createContactActions.js';
import { trackConsentedCount } from '../../stores/contacts/trackConsentedCount.js';

/** What a CollectionBoundary must load before the actions are used. */
export const CONTACT_COLLECTIONS = [CONTACTS, CONTACT_LISTS];

/** Returns the actions of createContactActions, and `deleteWithUndo(contactIds)`. */
export function useContactActions() {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const actions = workspace.getModule(createContactActions);

  useEffect(() => {
    workspace.getModule(trackConsentedCount);
  }, [workspace]);

  function deleteWithUndo(contactIds) {
    const restoreContacts = actions.deleteContacts(contactIds);
    showSnackbar({
      message: strings.contacts.selection.deleted(contactIds.length),
      actionLabel: strings.common.undo,
      onAction: restoreContacts,
    });
  }
  return { ...actions, deleteWithUndo };
}
