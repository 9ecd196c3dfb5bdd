import { useMemo, useState } from 'react';
import { truncateAtSentence } from '../../functions/domain/assistant/selectSamples.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { sortByRecency } from '../../functions/domain/drafts/groupDrafts.js';
import { DEFAULT_DETAILS, MAX_DETAIL_LENGTHS } from '../../functions/domain/drafts/longForm.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { parseContactMethod } from '../../functions/domain/page/contactMethods.js';
import { formatCalendarDate } from '../i18n/format.js';
import { useToday } from './home/useToday.js';
import { useProfile } from './useProfile.js';
import { useCollectionStore, useSingleton } from './useRecords.js';

const BOILERPLATE_LENGTH = 400;
const PRESS_CONTACT_TYPES = ['email', 'phone'];

function findLastRelease(store, draft) {
  const isEarlierRelease = ({ id, scope, details }) =>
    id !== draft.id &&
    scope === draft.scope &&
    Boolean(details.boilerplate || details.press_contact);
  return sortByRecency(store.getRecords().filter(isEarlierRelease))[0] ?? null;
}

function buildPressContact(profile, page) {
  const values = page.contacts
    .filter(({ type }) => PRESS_CONTACT_TYPES.includes(type))
    .map(
      ({ type, value }) =>
        parseContactMethod(value, { type, country: profile.country })?.label ?? value,
    );
  const lines = values.length > 0 ? [profile.display_name, ...values] : [];
  return truncateAtSentence(lines.join('\n'), MAX_DETAIL_LENGTHS.press_contact);
}

/**
 * Returns a long-form draft's `details` with defaults for those not stored yet. A press release
 * starts from the previous one in its scope, or else from the public page.
 */
export function useDraftDetails(draft) {
  const store = useCollectionStore(DRAFTS);
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const { today } = useToday();
  const { kind, details } = draft;
  const [lastRelease] = useState(() => findLastRelease(store, draft));

  return useMemo(() => {
    const releaseDefaults = kind === 'press_release' && {
      dateline: [profile.region, formatCalendarDate(today)].filter(Boolean).join(', '),
      boilerplate:
        lastRelease?.details.boilerplate ?? truncateAtSentence(page.bio, BOILERPLATE_LENGTH),
      press_contact: lastRelease?.details.press_contact ?? buildPressContact(profile, page),
    };
    return { ...DEFAULT_DETAILS[kind], ...releaseDefaults, ...details };
  }, [kind, details, lastRelease, profile, page, today]);
}
