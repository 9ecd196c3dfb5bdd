import { difference } from 'es-toolkit/array';
import { useMemo } from 'react';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { listTags } from '../../../functions/domain/contacts/searchContacts.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import { useRecords } from '../../hooks/useRecords.js';

const MAX_SUGGESTION_COUNT = 12;

/** Suggests the most used tags. */
export default function TagChips({ excludedTags = [], onSelect }) {
  const contacts = useRecords(CONTACTS);
  const allTags = useMemo(() => listTags(contacts), [contacts]);
  const tags = difference(allTags, excludedTags).slice(0, MAX_SUGGESTION_COUNT);
  if (tags.length === 0) return null;
  return (
    <ChipGroup isScrollable>
      {tags.map((tag) => (
        <Chip key={tag} isSuggestion icon="add" label={tag} onPress={() => onSelect(tag)} />
      ))}
    </ChipGroup>
  );
}
