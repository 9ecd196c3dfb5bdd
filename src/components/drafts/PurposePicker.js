import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { listPurposes } from '../../../functions/domain/roles/purposes.js';
import AppText from '../../design/AppText.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Column from '../../design/Column.js';
import { strings } from '../../i18n/strings.js';

/** The purposes that suit the draft, and the selected one's guiding question. */
export default function PurposePicker({ draft, updateDraft }) {
  // A purpose that the draft came with goes first, where it is visible without scrolling.
  const [initialPurpose] = useState(draft.purpose);
  const purposes = sortBy(listPurposes(draft), [({ id }) => Number(id !== initialPurpose)]);
  const question = strings.roles.purposes[draft.purpose]?.question;
  return (
    <Column gap="xs">
      <ChipGroup isScrollable>
        {purposes.map(({ id }) => (
          <Chip
            key={id}
            label={strings.roles.purposes[id].label}
            isSelected={id === draft.purpose}
            onPress={() => updateDraft({ purpose: id === draft.purpose ? null : id })}
          />
        ))}
      </ChipGroup>
      {question && (
        <AppText variant="label" color="primary" aria-live="polite">
          {question}
        </AppText>
      )}
    </Column>
  );
}
