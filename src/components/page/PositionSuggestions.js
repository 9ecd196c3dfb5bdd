import { getPageLocale } from '../../../functions/domain/page/locale.js';
import { normalizeForSearch } from '../../../functions/domain/text.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Column from '../../design/Column.js';
import SectionLabel from '../../design/SectionLabel.js';
import { SPACING } from '../../design/tokens.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

const { isForeignTopic } = strings.onboarding.topics;

/** Offers a position on each topic that fits the page's language and that no position mentions. */
export default function PositionSuggestions() {
  const profile = useProfile();
  const locale = getPageLocale({ profile, page: usePageEditor().page });
  const { topicLabel } = useListTexts('positions');
  const { items, limitReason, openNewItem } = usePageItems('positions');
  const pageText = normalizeForSearch(items.map(({ title, text }) => `${title} ${text}`).join(' '));
  const topics = profile.topics.filter(
    (topic) => !isForeignTopic(topic, locale) && !pageText.includes(normalizeForSearch(topic)),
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
