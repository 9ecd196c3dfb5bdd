import { groupBy, partition } from 'es-toolkit/array';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { PROFILE, ROLES } from '../../functions/domain/profile/collections.js';
import { getCalendarDate } from '../../functions/domain/time.js';
import { buildVoice } from '../../functions/domain/voice/buildVoice.js';
import { STYLE_SAMPLES, VOICE_SETTINGS } from '../../functions/domain/voice/collections.js';
import { buildSampleRecords } from '../../src/data/sample/index.js';
import { buildSampleProfile } from '../../src/data/sample/profile.js';

// Every author has these rules. They forbid what an unguided model tends to write.
const RULES = [
  { type: 'replace', text: 'community', replacement: 'neighborhood' },
  ...['vital', 'crucial', 'together', 'proud'].map((text) => ({ type: 'avoid', text })),
];
const SETTINGS = { ...VOICE_SETTINGS.defaults, emoji_policy: 'never' };

/** Alternate texts become samples; the others are held out for scoring. */
function buildAuthor({ role, texts, page, now }) {
  const profile = { ...PROFILE.defaults, ...buildSampleProfile(role, now) };
  const [sampleTexts, heldOutTexts] = partition(texts, (text, index) => index % 2 === 0);
  const samples = sampleTexts.map((text) => ({ text, kind: 'post' }));
  return {
    profile,
    page,
    heldOutTexts,
    voice: buildVoice({ samples, rules: RULES, settings: SETTINGS, profile }),
    today: getCalendarDate(now, profile.time_zone),
  };
}

/** The trial's three fictional people, with their samples and pages. */
export function buildSampleAuthors(now) {
  return ROLES.map((role) => {
    const entries = buildSampleRecords({
      profile: { ...PROFILE.defaults, ...buildSampleProfile(role, now) },
      now,
    });
    const getRecords = (collection) =>
      entries.find((entry) => entry.collection === collection).records;
    const texts = getRecords(STYLE_SAMPLES).map(({ text }) => text);
    return buildAuthor({
      role,
      texts,
      page: { ...PUBLIC_PAGE.defaults, ...getRecords(PUBLIC_PAGE)[0] },
      now,
    });
  });
}

function parseCorpusLine(line, index) {
  try {
    const { author_id, text } = JSON.parse(line);
    if (author_id === undefined || typeof text !== 'string')
      throw new Error('expected { "author_id", "text" }');
    return { author_id, text };
  } catch (error) {
    throw new Error(`Corpus record ${index + 1} is not valid UTF-8 JSON: ${error.message}`, {
      cause: error,
    });
  }
}

/** `content` is JSON Lines of `{ author_id, text }`. Each author writes as the sample official. */
export function buildCorpusAuthors(content, now) {
  const records = (content.match(/\S[^\r\n]*/g) ?? []).map(parseCorpusLine);
  const groups = Object.values(groupBy(records, ({ author_id }) => author_id));
  if (groups.length === 0 || groups.some(({ length }) => length < 2)) {
    throw new Error('The corpus must hold at least 2 texts for each author_id');
  }
  return groups.map((group) =>
    buildAuthor({ role: 'official', texts: group.map(({ text }) => text), page: null, now }),
  );
}
