import { useDeferredValue, useState } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import SyncIndicator from '../../components/common/SyncIndicator.js';
import SavedDesigns from '../../components/designs/SavedDesigns.js';
import CreateMenu from '../../components/drafts/CreateMenu.js';
import DraftList from '../../components/drafts/DraftList.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import SearchField from '../../design/SearchField.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.list;
const SECTION_OPTIONS = Object.entries(text.sections).map(([value, label]) => ({ value, label }));

export default function CreateScreen({ route, navigation }) {
  const section = route.params?.section ?? 'writing';
  const [status, setStatus] = useState('draft');
  const [query, setQuery] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const deferredQuery = useDeferredValue(query);

  const filters = (
    <>
      <SearchField label={text.search} value={query} onChangeText={setQuery} />
      <ChipGroup isScrollable>
        {Object.entries(text.statuses).map(([value, label]) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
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
            label={text.startNew}
            onPress={() => setIsMenuOpen(true)}
          />
        </Row>
      }
      toolbar={
        <>
          <ConnectionBanner />
          <SegmentedControl
            options={SECTION_OPTIONS}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
          {section === 'writing' && filters}
        </>
      }
    >
      {section === 'designs' ? (
        <SavedDesigns />
      ) : (
        <CollectionBoundary collections={[DRAFTS]}>
          <DraftList status={status} query={deferredQuery} />
        </CollectionBoundary>
      )}
      {isMenuOpen && <CreateMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
