import { useMemo, useState } from 'react';
import { normalizeForSearch } from '../../../functions/domain/text.js';
import { sortSamples } from '../../../functions/domain/voice/buildVoice.js';
import { SAMPLE_KINDS } from '../../../functions/domain/voice/collections.js';
import Column from '../../design/Column.js';
import GroupedList from '../../design/GroupedList.js';
import SearchField from '../../design/SearchField.js';
import StatusView from '../../design/StatusView.js';
import { useDebouncedValue } from '../../hooks/voice/useDebouncedValue.js';
import { strings } from '../../i18n/strings.js';
import ConnectionBanner from '../common/ConnectionBanner.js';
import DraftSampleSuggestions from './DraftSampleSuggestions.js';
import SampleItem from './SampleItem.js';
import SampleSheet from './SampleSheet.js';

const text = strings.voice.samples;
const MIN_SEARCHABLE_COUNT = 15;
const SEARCH_DELAY_MS = 200;

function groupSamples(samples, query) {
  const searchTerm = normalizeForSearch(query.trim());
  const matches = sortSamples(samples).filter(
    (sample) => searchTerm === '' || normalizeForSearch(sample.text).includes(searchTerm),
  );
  return SAMPLE_KINDS.flatMap((kind) => {
    const items = matches.filter((sample) => sample.kind === kind);
    return items.length > 0
      ? { title: text.kindHeading(text.kinds[kind], items.length), items }
      : [];
  });
}

export default function SampleList({ samples }) {
  const [query, setQuery] = useState('');
  const [openSampleId, setOpenSampleId] = useState(null);
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  const sections = useMemo(() => groupSamples(samples, debouncedQuery), [samples, debouncedQuery]);
  const header = (
    <Column>
      <ConnectionBanner />
      {(samples.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField label={text.search} value={query} onChangeText={setQuery} />
      )}
      {query === '' && <DraftSampleSuggestions samples={samples} />}
    </Column>
  );
  const emptyView =
    samples.length === 0 ? (
      <StatusView
        icon="document-text-outline"
        title={text.emptyTitle}
        message={text.emptyMessage}
      />
    ) : (
      <StatusView icon="search-outline" title={strings.common.noMatches} />
    );

  return (
    <>
      <GroupedList
        sections={sections}
        renderItem={(sample) => (
          <SampleItem sample={sample} onPress={() => setOpenSampleId(sample.id)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
      />
      {openSampleId && (
        <SampleSheet sampleId={openSampleId} onClose={() => setOpenSampleId(null)} />
      )}
    </>
  );
}
