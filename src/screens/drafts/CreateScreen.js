import { useDeferredValue, useState } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import SyncIndicator from '../../components/common/SyncIndicator.js';
import DraftList from '../../components/drafts/DraftList.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import SearchField from '../../design/SearchField.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { useDraftNavigation } from '../../hooks/useDraftNavigation.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.list;
const STATUS_OPTIONS = Object.entries(text.statuses).map(([value, label]) => ({ value, label }));

export default function CreateScreen() {
  const { startBlankPost } = useDraftNavigation();
  const [status, setStatus] = useState('draft');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen
      title={text.title}
      isScrollable={false}
      trailing={
        <Row gap="md">
          <SyncIndicator />
          <IconButton
            isFilled
            icon="add"
            size={26}
            label={strings.drafts.newPost}
            onPress={startBlankPost}
          />
        </Row>
      }
      toolbar={
        <>
          <ConnectionBanner />
          <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          <SearchField label={text.search} value={query} onChangeText={setQuery} />
        </>
      }
    >
      <CollectionBoundary collections={[DRAFTS]}>
        <DraftList status={status} query={deferredQuery} />
      </CollectionBoundary>
    </Screen>
  );
}
