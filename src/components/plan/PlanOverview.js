import { StyleSheet } from 'react-native';
import { countProgress, groupStepsByPhase } from '../../../functions/domain/plan/planSteps.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import ProgressBar from '../../design/ProgressBar.js';
import Row from '../../design/Row.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const text = strings.plan;

/** The countdown, and one progress bar a phase. */
export default function PlanOverview({ steps, dayCount, electionDate, phaseId }) {
  return (
    <Card>
      <Column gap="none">
        <AppText variant="title">{text.countdown(dayCount)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCalendarDate(electionDate, 'full')}
        </AppText>
      </Column>
      <Row gap="xs">
        {groupStepsByPhase(steps).map((phase) => {
          const { doneCount, totalCount } = countProgress(phase.steps);
          return (
            <ProgressBar
              key={phase.id}
              label={text.phases[phase.id]}
              value={doneCount}
              max={totalCount}
              style={styles.bar}
            />
          );
        })}
      </Row>
      <Row wrap justify="space-between">
        <Badge label={text.currentPhase(text.phases[phaseId])} />
        <AppText variant="caption" color="textSecondary">
          {text.progress(countProgress(steps))}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
