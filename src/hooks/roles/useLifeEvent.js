import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  buildLifeEventChanges,
  getLifeEventDefaults,
} from '../../../functions/domain/roles/lifeEvents.js';
import { getPrefilledTexts } from '../../../functions/domain/roles/prefilledTexts.js';
import { ROLE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { applyLifeEvent } from '../../stores/roles/changeRole.js';
import { useDraftNavigation } from '../drafts/useDraftNavigation.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useOpenLink } from '../useOpenLink.js';
import { useScope } from '../useScope.js';
import { useRoleState } from './useRoleState.js';

const text = strings.roles;

/** Returns what the form of the life event `type` needs, and `confirmation`, the action that applies it. */
export function useLifeEvent(type) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const showSnackbar = useSnackbar();
  const { startDraft } = useDraftNavigation();
  const { setScope } = useScope();
  const liveState = useRoleState();
  // After a lost response a pull can deliver the new role first. A retry must start from the old one.
  const [{ profile, plan }] = useState(liveState);
  const state = { ...liveState, profile, plan };
  const nextRole = ROLE_TABLE[profile.role].transitions[type];
  const isPagePublished = state.page.status === 'published';

  async function confirmLifeEvent(profileValues, { shouldUnpublish }) {
    if (shouldUnpublish) await workspace.callFunction('unpublishPage');
    await applyLifeEvent(workspace, buildLifeEventChanges(type, state, profileValues));
    setScope(ROLE_TABLE[nextRole].scopes[0]);
    navigation.popTo('Tabs', { screen: 'Home' });
    if (type === 'lost') {
      startDraft({
        kind: 'post',
        step: 'text',
        scope: 'campaign',
        purpose: 'thank_you',
        idea: text.thankYouIdea,
        body: getPrefilledTexts(profile).thankYou,
      });
    }
    const pageAction = {
      actionLabel: text.updatePage,
      onAction: () => openLink({ name: 'page_review' }),
    };
    showSnackbar({
      message: text.lifeEvents[type].done,
      ...(isPagePublished && !shouldUnpublish && pageAction),
    });
  }

  return {
    today: state.today,
    defaultValues: getLifeEventDefaults(type, state),
    changesRole: nextRole !== profile.role,
    hasPageChoice: type === 'lost' && isPagePublished,
    confirmation: useAsyncAction(confirmLifeEvent, { isErrorInline: true }),
  };
}
