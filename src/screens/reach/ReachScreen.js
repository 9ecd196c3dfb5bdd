import { useState } from 'react';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import CalendarSection from '../../components/calendar/CalendarSection.js';
import CampaignsSection from '../../components/campaigns/CampaignsSection.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import ContactsSection from '../../components/contacts/ContactsSection.js';
import ListNameSheet from '../../components/contacts/ListNameSheet.js';
import ListsSection from '../../components/contacts/ListsSection.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import Screen from '../../design/Screen.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { useCampaignNavigation } from '../../hooks/campaigns/useCampaignNavigation.js';
import { CONTACT_COLLECTIONS } from '../../hooks/contacts/useContactActions.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.contacts;
const SECTIONS = {
  contacts: { Section: ContactsSection, collections: CONTACT_COLLECTIONS },
  lists: { Section: ListsSection, collections: CONTACT_COLLECTIONS },
  campaigns: { Section: CampaignsSection, collections: [CAMPAIGNS, CONTACT_LISTS] },
  calendar: { Section: CalendarSection, collections: [CAMPAIGNS] },
};
const SECTION_OPTIONS = Object.entries(text.sections).map(([value, label]) => ({ value, label }));

export default function ReachScreen({ navigation, route }) {
  const sectionName = route.params?.section ?? 'contacts';
  const { Section, collections } = SECTIONS[sectionName];
  const listStore = useCollectionStore(CONTACT_LISTS);
  const { startCampaign } = useCampaignNavigation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const createList = (name) =>
    navigation.navigate('ContactList', { listId: listStore.createRecord({ name }).id });
  const handleAdd = {
    contacts: () => setSheetName('addContacts'),
    lists: () => setSheetName('newList'),
    campaigns: () => startCampaign(),
    calendar: () => navigation.navigate('EventEditor'),
  }[sectionName];

  return (
    <Screen
      title={strings.common.tabs.Reach}
      isScrollable={false}
      trailing={
        <IconButton
          isFilled
          icon="add"
          size={26}
          label={text.addLabels[sectionName]}
          onPress={handleAdd}
        />
      }
      toolbar={
        <>
          <ConnectionBanner />
          <SegmentedControl
            options={SECTION_OPTIONS}
            value={sectionName}
            onChange={(section) => navigation.setParams({ section })}
          />
        </>
      }
    >
      <CollectionBoundary collections={collections}>
        <Section onAdd={handleAdd} />
      </CollectionBoundary>
      <MenuSheet
        title={text.addLabels.contacts}
        isOpen={sheetName === 'addContacts'}
        onClose={closeSheet}
        items={[
          {
            icon: 'person-add-outline',
            title: text.addMenu.type,
            subtitle: text.addMenu.typeHint,
            onPress: () => navigation.navigate('ContactEditor'),
          },
          {
            icon: 'cloud-upload-outline',
            title: text.addMenu.import,
            subtitle: text.addMenu.importHint,
            onPress: () => navigation.navigate('ContactImport'),
          },
        ]}
      />
      {sheetName === 'newList' && <ListNameSheet onSubmit={createList} onClose={closeSheet} />}
    </Screen>
  );
}
