import Chip from '../../../design/Chip.js';
import ChipGroup from '../../../design/ChipGroup.js';
import FieldFrame from '../../../design/FieldFrame.js';

export default function ChoiceField({ label, hint, values, getLabel, value, onChange }) {
  return (
    <FieldFrame label={label} hint={hint}>
      <ChipGroup>
        {values.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
