import { getCountry, getCountryForTimezone } from 'countries-and-timezones';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { STYLE_SAMPLES } from '../../functions/domain/voice/collections.js';
import { splitPastedText } from '../../functions/domain/voice/samples/splitSamples.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { getDeviceValue, setDeviceValue } from '../stores/deviceCollections.js';
import { addStyleSamples } from '../stores/voice/addStyleSamples.js';

export const ONBOARDING_KEY = 'onboarding';
const SAMPLE_IDS_KEY = 'onboarding_sample_ids';

function getInitialCountry({ country, timeZone }) {
  const knownCountry = getCountry(country) ?? getCountryForTimezone(timeZone);
  return knownCountry?.id ?? PROFILE.defaults.country;
}

function getInitialProgress(workspace) {
  const locale = workspace.services.getDeviceLocale();
  const saved = getDeviceValue(workspace, ONBOARDING_KEY);
  const defaults = {
    ...PROFILE.defaults,
    country: getInitialCountry(locale),
    language: locale.language,
    time_zone: locale.timeZone,
    samples: [''],
  };
  return { stepIndex: saved?.stepIndex ?? 0, values: { ...defaults, ...saved?.values } };
}

/** Stores `texts` instead of the samples of an earlier, failed attempt to finish. */
async function replaceSamples(workspace, texts) {
  const sampleStore = await workspace.loadStore(STYLE_SAMPLES);
  sampleStore.deleteRecords(getDeviceValue(workspace, SAMPLE_IDS_KEY) ?? []);
  const { records } = await addStyleSamples(
    workspace,
    texts.flatMap((text) => splitPastedText(text)),
  );
  const sampleIds = records.map(({ id }) => id);
  setDeviceValue(workspace, SAMPLE_IDS_KEY, sampleIds);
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
    await replaceSamples(workspace, samples);
    const { profile } = await workspace.callFunction('createProfile', profileValues);
    setDeviceValue(workspace, ONBOARDING_KEY, null);
    workspace.getStore(PROFILE).receiveRecords([profile]);
  }

  return { form, stepIndex, setStepIndex, finishOnboarding };
}
