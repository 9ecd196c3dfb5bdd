import { groupBy, sortBy } from 'es-toolkit/array';
import { NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import AddSourceForm from '../../components/news/AddSourceForm.js';
import SourceItem from '../../components/news/SourceItem.js';
import AppText from '../../design/AppText.js';
import ListSection from '../../design/ListSection.js';
import Screen from '../../design/Screen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const COLLECTIONS = [NEWS_SOURCES];
const SECTION_GROUPS = { custom: 'custom', local: 'area', regional: 'area', national: 'national' };
const text = strings.news.sources;

export default function NewsSourcesScreen() {
  const sourcesByGroup = groupBy(
    sortBy(useRecords(NEWS_SOURCES), ['name']),
    ({ status, section }) => (status === 'dead' ? 'dead' : SECTION_GROUPS[section]),
  );
  return (
    <Screen title={text.title}>
      <AddSourceForm />
      <CollectionBoundary collections={COLLECTIONS}>
        {Object.entries(text.groups).map(([group, title]) => (
          <ListSection key={group} title={title}>
            {sourcesByGroup[group]?.map((source) => (
              <SourceItem key={source.id} source={source} />
            ))}
          </ListSection>
        ))}
      </CollectionBoundary>
      <AppText variant="caption" color="textSecondary">
        {text.credit}
      </AppText>
    </Screen>
  );
}
