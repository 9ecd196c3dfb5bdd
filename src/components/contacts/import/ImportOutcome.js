import { useState } from 'react';
import { formatPhone } from '../../../../functions/domain/contacts/phone.js';
import { getContactLabel } from '../../../../functions/domain/contacts/searchContacts.js';
import AppText from '../../../design/AppText.js';
import BottomSheet from '../../../design/BottomSheet.js';
import ListGroup from '../../../design/ListGroup.js';
import ListItem from '../../../design/ListItem.js';
import ListSection from '../../../design/ListSection.js';
import { useProfile } from '../../../hooks/useProfile.js';
import { strings } from '../../../i18n/strings.js';
import CountItem from '../../reach/CountItem.js';

const text = strings.contacts.importFile;
const GROUP_ICONS = {
  new: { icon: 'person-add-outline' },
  merged: { icon: 'git-merge-outline', tone: 'neutral' },
  rejected: { icon: 'close-circle-outline', tone: 'warning' },
  incomplete: { icon: 'alert-circle-outline', tone: 'warning' },
};

function describeRow(row, country) {
  if (row.reason)
    return {
      title: text.rowTitle(row.row_number, row.name),
      subtitle: text.rowProblems[row.reason](row.value),
    };
  const addresses = [row.email, row.phone && formatPhone(row.phone, country)];
  return { title: getContactLabel(row), subtitle: addresses.filter(Boolean).join(' · ') };
}

function RowsSheet({ group, preview, onClose }) {
  const { country } = useProfile();
  const rows = preview[`${group}_rows`];
  const hiddenCount = preview[`${group}_count`] - rows.length;
  return (
    <BottomSheet title={text.groups[group].title} onClose={onClose}>
      {rows.length > 0 && (
        <ListGroup>
          {rows.map((row, index) => (
            <ListItem key={index} {...describeRow(row, country)} />
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && <AppText color="textSecondary">{text.moreRows(hiddenCount)}</AppText>}
    </BottomSheet>
  );
}

/** Counts the preview's new, merged and rejected rows. Each count opens its rows. */
export default function ImportOutcome({ preview }) {
  const [openGroup, setOpenGroup] = useState(null);
  const groups = Object.keys(GROUP_ICONS).filter(
    (group) => group !== 'incomplete' || preview.incomplete_count > 0,
  );
  return (
    <>
      <ListSection title={text.previewHeading}>
        {groups.map((group) => (
          <CountItem
            key={group}
            {...text.groups[group]}
            {...GROUP_ICONS[group]}
            count={preview[`${group}_count`]}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ListSection>
      {openGroup && (
        <RowsSheet group={openGroup} preview={preview} onClose={() => setOpenGroup(null)} />
      )}
    </>
  );
}
