import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Icon from '../../design/Icon.js';
import ProgressRing from '../../design/ProgressRing.js';
import Row from '../../design/Row.js';
import Touchable from '../../design/Touchable.js';
import { useHealth } from '../../hooks/health/useHealth.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';
import CreditsMeter from './CreditsMeter.js';

const text = strings.health;

export default function HealthCard() {
  const { total, suggestions } = useHealth();
  const openLink = useOpenLink();
  const advice = suggestions[0]?.summary ?? text.perfect;
  return (
    <Card>
      <Touchable label={text.cardLabel(total, advice)} onPress={() => openLink({ name: 'health' })}>
        <Row gap="md">
          <ProgressRing label={text.title} value={total} />
          <Column gap="none" flex={1}>
            <AppText variant="heading" maxFontSizeMultiplier={1.6}>
              {text.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {advice}
            </AppText>
          </Column>
          <Icon name="chevron-forward" color="textSecondary" size={18} />
        </Row>
      </Touchable>
      <CreditsMeter />
    </Card>
  );
}
