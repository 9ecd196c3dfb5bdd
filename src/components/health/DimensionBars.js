import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import ProgressBar from '../../design/ProgressBar.js';
import Row from '../../design/Row.js';
import { strings } from '../../i18n/strings.js';

/** One bar a dimension. The dimensions that have a suggestion are amber. */
export default function DimensionBars({ scores, suggestions }) {
  const lowestDimensions = suggestions.map(({ dimension }) => dimension);
  return (
    <Card>
      <Column>
        {Object.entries(strings.health.dimensions).map(([dimension, { name }]) => (
          <Column key={dimension} gap="xs">
            <Row justify="space-between" aria-hidden>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="bodyStrong">{scores[dimension]}</AppText>
            </Row>
            <ProgressBar
              label={name}
              value={scores[dimension]}
              color={lowestDimensions.includes(dimension) ? 'accent' : 'primary'}
            />
          </Column>
        ))}
      </Column>
    </Card>
  );
}
