import { NEWS_SOURCES } from '../../domain/news/collections.js';
import { getFeedId } from '../../domain/news/feedState.js';
import { MAX_SOURCE_COUNT } from '../../domain/news/limits.js';
import { rankFeeds, selectSources } from '../../domain/news/selectSources.js';
import {
  buildCreateData,
  buildTombstoneData,
  getCollectionReference,
  getProfileReference,
  queryRecords,
} from '../../server/records.js';

function planChanges({ rankedFeeds, profile, sources }) {
  const selectWithout = (otherSources) => {
    const excluded = otherSources.filter(({ is_muted, status }) => is_muted || status === 'dead');
    return selectSources({
      rankedFeeds,
      profile,
      excludedUrls: new Set(excluded.map(({ url }) => url)),
    });
  };
  const selectedFeeds = selectWithout(sources);

  function isKept(source) {
    if (source.section === 'custom' || source.is_muted) return true;
    // A dead source stays, to be shown and retried, while it would be selected if it recovered.
    const feeds =
      source.status === 'dead'
        ? selectWithout(sources.filter((other) => other !== source))
        : selectedFeeds;
    return feeds.some(({ url }) => url === source.url);
  }

  const kept = sources.filter(isKept);
  const added = selectedFeeds
    .filter((feed) => !kept.some(({ url }) => url === feed.url))
    .slice(0, Math.max(0, MAX_SOURCE_COUNT - kept.length))
    .map((feed) => ({ ...NEWS_SOURCES.defaults, ...feed, id: getFeedId(feed.url) }));
  return { kept, added, removed: sources.filter((source) => !kept.includes(source)) };
}

/** Makes the profile's catalogue sources match its region and topics, and resolves to all its sources. */
export async function syncSources({ firestore, feedClient, gazetteer, clock }, profile) {
  const reference = getCollectionReference(firestore, profile.id, NEWS_SOURCES);
  const [catalog, townsByName, sources] = await Promise.all([
    feedClient.loadCatalog(),
    gazetteer.loadTowns(profile.country),
    queryRecords(NEWS_SOURCES, reference),
  ]);
  const rankedFeeds = rankFeeds({ catalog, townsByName, profile });
  const { kept, added, removed } = planChanges({ rankedFeeds, profile, sources });
  if (added.length === 0 && removed.length === 0) return kept;

  const getMetadata = ({ id }) => ({ id, profileId: profile.id, now: clock.now() });
  return firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(getProfileReference(firestore, profile.id))).exists) return [];
    for (const source of removed)
      transaction.set(reference.doc(source.id), buildTombstoneData(getMetadata(source)));
    for (const source of added)
      transaction.set(
        reference.doc(source.id),
        buildCreateData(NEWS_SOURCES, getMetadata(source), source),
      );
    return [...kept, ...added];
  });
}
