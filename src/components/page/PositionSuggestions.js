import { normalizeForSearch } from '../../../functions/domain/text.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Column from '../../design/Column.js';
import SectionLabel from '../../design/SectionLabel.js';
import { SPACING } from '../../design/tokens.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

/** Offers a position on each of the profile's topics that no position mentions yet. */
export default function PositionSuggestions() {
  const { topicLabel } = useListTexts('positions');
  const { items, limitReason, openNewItem } = usePageItems('positions');
  const pageText = normalizeForSearch(items.map(({ title, text }) => `${title} ${text}`).join(' '));
  const topics = useProfile().topics.filter(
    (topic) => !pageText.includes(normalizeForSearch(topic)),
  );
  if (topics.length === 0 || limitReason) return null;

  return (
    <Column gap="xs" style={{ paddingTop: SPACING.md }}>
      <SectionLabel>{strings.page.positions.topics}</SectionLabel>
      <ChipGroup>
        {topics.map((topic) => (
          <Chip
            key={topic}
            isSuggestion
            icon="add"
            label={topic}
            accessibilityLabel={topicLabel(topic)}
            onPress={() => openNewItem({ title: topic })}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
