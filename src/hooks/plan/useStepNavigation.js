import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { sortByRecency } from '../../../functions/domain/drafts/groupDrafts.js';
import { buildStepEvent } from '../../../functions/domain/plan/buildStepEvent.js';
import { strings } from '../../i18n/strings.js';
import { useDraftNavigation } from '../drafts/useDraftNavigation.js';
import { useRoleState } from '../roles/useRoleState.js';
import { useOpenLink } from '../useOpenLink.js';
import { useCollectionStore } from '../useRecords.js';
import { useScope } from '../useScope.js';

const PLAN_SCOPE = 'campaign';

/** Opens what a step needs. It resumes an existing draft or event before it starts another. */
export function useStepNavigation() {
  const { profile, plan, now, today } = useRoleState();
  const { setScope } = useScope();
  const openLink = useOpenLink();
  const { openDraft, startDraft } = useDraftNavigation();
  const draftStore = useCollectionStore(DRAFTS);
  const eventStore = useCollectionStore(EVENTS);

  const findStepEvent = (step) =>
    eventStore
      .getRecords()
      .find(({ plan_step_id, ends_at }) => plan_step_id === step.id && ends_at > now.toISOString());

  // The event is stored only when the user saves it, so the plan itself adds nothing that scores.
  function openStepEvent(step) {
    const event = findStepEvent(step);
    const { eventType, startTime } = step.target ?? {};
    const values = {
      scope: PLAN_SCOPE,
      // A timed event may become public, so it takes its type's name instead of the step's.
      title: startTime ? strings.roles.eventTypes[eventType] : step.title,
      ...buildStepEvent(step, { today, timeZone: profile.time_zone }),
    };
    openLink({ name: 'event', params: event ? { eventId: event.id } : { values } });
  }

  function openStepDraft({ kind, purpose }) {
    const isResumable = (draft) =>
      draft.kind === kind &&
      draft.purpose === purpose &&
      draft.scope === PLAN_SCOPE &&
      draft.status === 'draft' &&
      draft.created_at >= (plan.started_at ?? '');
    const [draft] = sortByRecency(draftStore.getRecords().filter(isResumable));
    if (draft) openDraft(draft);
    else startDraft({ kind, purpose, scope: PLAN_SCOPE });
  }

  function openStepTarget(step) {
    const { link, draft } = step.target;
    setScope(PLAN_SCOPE);
    if (link) openLink(link);
    else openStepDraft(draft);
  }

  return { openStepTarget, openStepEvent, findStepEvent };
}
