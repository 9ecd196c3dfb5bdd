import { union } from 'es-toolkit/array';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

// Search finds the less frequent tags.
const MAX_TAG_CHIP_COUNT = 30;

export default function ContactFilters({ filters, tags, onToggle }) {
  const { scopes } = useScope();
  // The active tag keeps its chip after its last contact loses it, so it can be turned off.
  const shownTags = union(tags.slice(0, MAX_TAG_CHIP_COUNT), filters.tag ? [filters.tag] : []);
  const renderChip = (name, value, label, icon) => (
    <Chip
      key={value}
      label={label}
      icon={icon}
      isSelected={filters[name] === value}
      onPress={() => onToggle(name, value)}
    />
  );
  return (
    <ChipGroup isScrollable>
      {scopes.length > 1 &&
        scopes.map((scope) => renderChip('scope', scope, strings.roles.scopes[scope]))}
      {Object.entries(strings.contacts.consentFilters).map(([value, label]) =>
        renderChip('consentFilter', value, label),
      )}
      {shownTags.map((tag) => renderChip('tag', tag, tag, 'pricetag-outline'))}
    </ChipGroup>
  );
}
