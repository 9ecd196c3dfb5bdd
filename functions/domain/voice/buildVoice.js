import { orderBy } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import { PROFILE } from '../profile/collections.js';
import { SAMPLE_KINDS, VOICE_SETTINGS } from './collections.js';
import { findPhraseViolations } from './rules/phraseViolations.js';
import { buildStyleProfile } from './styleProfile.js';
import { measureText } from './traits/measureText.js';

/** A kind with fewer samples than this uses the profile of all samples. */
const MIN_SAMPLES_BY_KIND = { post: 5, long: 3 };

/** Records are immutable, so each is measured once however often the profiles are rebuilt. */
export const measureSample = memoize((sample) => measureText(sample.text), {
  cache: new WeakMap(),
});

const filterByKind = (samples, kind) => samples.filter((sample) => sample.kind === kind);

export function sortSamples(samples) {
  return orderBy(samples, ['created_at', 'id'], ['desc', 'asc']);
}

function buildProfileFromSamples(samples) {
  const texts = samples.map(({ text }) => text);
  return buildStyleProfile(texts, samples.map(measureSample));
}

/** Returns `{ post, long }`, which are the same object until the kinds can be told apart. */
export function buildStyleProfiles(samples) {
  const sortedSamples = sortSamples(samples);
  const getCombinedProfile = once(() => buildProfileFromSamples(sortedSamples));
  const entries = SAMPLE_KINDS.map((kind) => {
    const kindSamples = filterByKind(sortedSamples, kind);
    const hasOwnProfile =
      kindSamples.length >= MIN_SAMPLES_BY_KIND[kind] && kindSamples.length < samples.length;
    return [kind, hasOwnProfile ? buildProfileFromSamples(kindSamples) : getCombinedProfile()];
  });
  return Object.fromEntries(entries);
}

/** Combines everything that is known about how the user writes. */
export function buildVoice({
  samples,
  rules = [],
  settings,
  profile,
  styleProfiles = buildStyleProfiles(samples),
}) {
  const author = { ...PROFILE.defaults, ...profile };
  return {
    samples: sortSamples(samples),
    rules: orderBy(rules, ['created_at', 'id'], ['asc']),
    settings: { ...VOICE_SETTINGS.defaults, ...settings },
    language: author.language,
    protectedNames: [author.display_name, author.office, author.region, ...author.name_aliases],
    styleProfiles,
  };
}

/** Returns the traits of `sampleKind` that the user has not switched off or overruled. */
export function listActiveTraits({ samples, styleProfiles, settings, rules }, sampleKind) {
  // Until long texts have their own profile they borrow that of posts, without its marks.
  const isBorrowed =
    sampleKind === 'long' && filterByKind(samples, 'long').length < MIN_SAMPLES_BY_KIND.long;
  const overruledTypes = [
    ...(isBorrowed || settings.emoji_policy === 'never' ? ['emoji', 'frequent_emoji'] : []),
    ...(isBorrowed || settings.hashtag_policy === 'never' ? ['hashtags', 'frequent_hashtag'] : []),
    ...(settings.exclamation_policy === 'never' ? ['exclamations'] : []),
    ...(settings.sign_off.trim() && sampleKind === 'post' ? ['closing'] : []),
  ];
  return styleProfiles[sampleKind].traits.filter(
    ({ id, type, value = '' }) =>
      !settings.disabled_traits.includes(id) &&
      !overruledTypes.includes(type) &&
      findPhraseViolations(value, rules).length === 0,
  );
}
