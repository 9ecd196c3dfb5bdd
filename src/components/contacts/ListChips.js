import { xor } from 'es-toolkit/array';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Column from '../../design/Column.js';
import SectionLabel from '../../design/SectionLabel.js';
import { strings } from '../../i18n/strings.js';

/** `value` holds the ids of the selected lists. */
export default function ListChips({ lists, value, onChange }) {
  if (lists.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionLabel>{strings.contacts.form.lists}</SectionLabel>
      <ChipGroup>
        {lists.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={value.includes(id)}
            onPress={() => onChange(xor(value, [id]))}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
