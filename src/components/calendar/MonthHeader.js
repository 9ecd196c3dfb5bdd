import { range } from 'es-toolkit/math';
import { StyleSheet } from 'react-native';
import { addCalendarDays } from '../../../functions/domain/time.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import { SPACING } from '../../design/tokens.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { formatWeekday } from '../../i18n/formatWeekday.js';
import { strings } from '../../i18n/strings.js';

const REFERENCE_SUNDAY = '2023-01-01';
const text = strings.calendar;

export default function MonthHeader({ date, firstWeekday, onChangeMonth, onShowAgenda }) {
  return (
    <>
      <Row wrap justify="space-between" gap="none">
        <AppText role="heading" variant="heading" style={styles.title}>
          {formatCalendarDate(date, 'monthYear')}
        </AppText>
        <Row gap="none">
          <IconButton
            icon="chevron-back"
            label={text.previousMonth}
            onPress={() => onChangeMonth(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={text.nextMonth}
            onPress={() => onChangeMonth(1)}
          />
          <Button isCompact variant="text" label={text.agenda} onPress={onShowAgenda} />
        </Row>
      </Row>
      <Row gap="none" aria-hidden>
        {range(firstWeekday, firstWeekday + 7).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(addCalendarDays(REFERENCE_SUNDAY, weekday), 'narrow')}
          </AppText>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: SPACING.sm },
  weekday: { flex: 1 },
});
