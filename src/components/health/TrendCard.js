import { HEALTH_SNAPSHOTS } from '../../../functions/domain/health/collections.js';
import { buildHealthTrend } from '../../../functions/domain/health/healthTrend.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import ProgressRing from '../../design/ProgressRing.js';
import Row from '../../design/Row.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import TrendChart from './TrendChart.js';

const text = strings.health;

export default function TrendCard({ total, today }) {
  const trend = buildHealthTrend({ snapshots: useRecords(HEALTH_SNAPSHOTS), total, today });
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing label={text.title} value={total} size={84} />
        <Column gap="xs" flex={1}>
          <AppText variant="heading">{text.trend(trend)}</AppText>
          {trend.dayCount > 0 ? (
            <TrendChart {...trend} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {text.trendEmpty}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
