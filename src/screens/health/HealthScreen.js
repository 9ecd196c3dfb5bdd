import { getHealthLink } from '../../../functions/domain/health/listHealthSuggestions.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import DimensionBars from '../../components/health/DimensionBars.js';
import TrendCard from '../../components/health/TrendCard.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Banner from '../../design/Banner.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import Screen from '../../design/Screen.js';
import { HEALTH_COLLECTIONS, useHealth } from '../../hooks/health/useHealth.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

const text = strings.health;
const DIMENSION_ICONS = {
  message: 'megaphone-outline',
  presence: 'globe-outline',
  audience: 'people-outline',
  content: 'create-outline',
  calendar: 'calendar-outline',
  awareness: 'newspaper-outline',
};

function HealthReport() {
  const { scores, total, suggestions, today } = useHealth();
  const { scope } = useScope();
  const openLink = useOpenLink();
  return (
    <>
      <TrendCard total={total} today={today} />
      <DimensionBars scores={scores} suggestions={suggestions} />
      {suggestions.length === 0 && (
        <Banner tone="primary" icon="checkmark-circle" message={text.perfect} />
      )}
      <ListSection title={text.suggestionsHeading}>
        {suggestions.map(({ dimension, title, detail, summary, gain, link }) => (
          <ListItem
            key={dimension}
            label={text.suggestionLabel(summary, detail)}
            icon={DIMENSION_ICONS[dimension]}
            title={title}
            subtitle={detail}
            trailing={gain > 0 && <Badge label={text.gain(gain)} />}
            onPress={() => openLink(link)}
          />
        ))}
      </ListSection>
      <ListSection title={text.rulesHeading}>
        {Object.entries(text.dimensions).map(([dimension, { name, rule }]) => (
          <ListItem
            key={dimension}
            icon={DIMENSION_ICONS[dimension]}
            tone="neutral"
            title={name}
            subtitle={rule}
            onPress={() => openLink(getHealthLink(dimension, { scores, scope }))}
          />
        ))}
      </ListSection>
      <AppText variant="caption" color="textSecondary">
        {text.rulesHint}
      </AppText>
    </>
  );
}

export default function HealthScreen() {
  return (
    <Screen title={text.title}>
      <CollectionBoundary collections={HEALTH_COLLECTIONS}>
        <HealthReport />
      </CollectionBoundary>
    </Screen>
  );
}
