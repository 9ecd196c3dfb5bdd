import { useMemo } from 'react';
import { useStore } from 'zustand';
import { buildVoice } from '../../../functions/domain/voice/buildVoice.js';
import { STYLE_RULES, VOICE_SETTINGS } from '../../../functions/domain/voice/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { createStyleProfileStore } from '../../stores/voice/createStyleProfileStore.js';
import { useProfile } from '../useProfile.js';
import { useRecords, useSingleton } from '../useRecords.js';

/** Returns the user's voice (see buildVoice), or null until the first profiles are built. */
export function useVoice() {
  const { state } = useWorkspace().getModule(createStyleProfileStore);
  const { samples, styleProfiles } = useStore(state);
  const rules = useRecords(STYLE_RULES);
  const [settings] = useSingleton(VOICE_SETTINGS);
  const profile = useProfile();
  return useMemo(
    () => styleProfiles && buildVoice({ samples, rules, settings, profile, styleProfiles }),
    [samples, rules, settings, profile, styleProfiles],
  );
}
