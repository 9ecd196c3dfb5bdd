import { useState } from 'react';
import { DATA_CREDITS } from '../../data/dataCredits.js';
import softwareLicenses from '../../data/softwareLicenses.json';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import GroupedList from '../../design/GroupedList.js';
import ListItem from '../../design/ListItem.js';
import Screen from '../../design/Screen.js';
import { strings } from '../../i18n/strings.js';

const { dataHeading, softwareHeading } = strings.settings.licenses;
const SECTIONS = [
  { title: dataHeading, items: DATA_CREDITS },
  { title: softwareHeading, items: softwareLicenses },
];

export default function LicensesScreen() {
  const [openEntry, setOpenEntry] = useState(null);
  return (
    <Screen title={strings.settings.items.Licenses.title} isScrollable={false}>
      <GroupedList
        sections={SECTIONS}
        renderItem={(entry) => (
          <ListItem title={entry.id} subtitle={entry.license} onPress={() => setOpenEntry(entry)} />
        )}
      />
      {openEntry && (
        <BottomSheet title={openEntry.id} onClose={() => setOpenEntry(null)}>
          <AppText selectable variant="caption">
            {openEntry.text}
          </AppText>
        </BottomSheet>
      )}
    </Screen>
  );
}
