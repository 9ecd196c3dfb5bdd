import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { getDeviceValue, setDeviceValue } from '../stores/deviceCollections.js';
import { addStyleSamples } from '../stores/voice/addStyleSamples.js';

export const ONBOARDING_KEY = 'onboarding';

function getInitialProgress(workspace) {
  const { country, language, timeZone } = workspace.services.getDeviceLocale();
  const saved = getDeviceValue(workspace, ONBOARDING_KEY);
  const defaults = { ...PROFILE.defaults, country, language, time_zone: timeZone, samples: [''] };
  return { stepIndex: saved?.stepIndex ?? 0, values: { ...defaults, ...saved?.values } };
}

/** The onboarding form. Its values and step are saved on the device as they change. */
export function useOnboarding() {
  const workspace = useWorkspace();
  const [initialProgress] = useState(() => getInitialProgress(workspace));
  const [stepIndex, setStepIndex] = useState(initialProgress.stepIndex);
  const form = useForm({ defaultValues: initialProgress.values, mode: 'onChange' });
  const { subscribe, getValues } = form;

  useEffect(() => {
    const saveProgress = () =>
      setDeviceValue(workspace, ONBOARDING_KEY, { stepIndex, values: getValues() });
    saveProgress();
    return subscribe({ formState: { values: true }, callback: saveProgress });
  }, [workspace, subscribe, getValues, stepIndex]);

  async function finishOnboarding() {
    const { samples, ...profileValues } = getValues();
    // Samples are stored first, so a lost response cannot lose them. Pushes wait for the profile.
    await addStyleSamples(workspace, samples);
    const { profile } = await workspace.callFunction('createProfile', profileValues);
    setDeviceValue(workspace, ONBOARDING_KEY, null);
    workspace.getStore(PROFILE).receiveRecords([profile]);
  }

  return { form, stepIndex, setStepIndex, finishOnboarding };
}
