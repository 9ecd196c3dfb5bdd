import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { buildAgenda } from '../../../functions/domain/calendar/calendarEntries.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import GroupedList from '../../design/GroupedList.js';
import Row from '../../design/Row.js';
import StatusView from '../../design/StatusView.js';
import { SPACING } from '../../design/tokens.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import CalendarEntryItem from './CalendarEntryItem.js';

const text = strings.calendar;

function formatHeading(date, today) {
  if (date === today) return text.today;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, isThisYear ? 'weekday' : 'full');
}

export default function AgendaView({ entries, today, timeZone, onShowMonth, onAddEvent }) {
  const sections = useMemo(
    () =>
      buildAgenda(entries, today, timeZone).map((day) => ({
        title: formatHeading(day.date, today),
        items: day.entries,
      })),
    [entries, today, timeZone],
  );
  return (
    <>
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" variant="heading">
          {text.comingUp}
        </AppText>
        <Button isCompact variant="text" label={text.month} onPress={onShowMonth} />
      </Row>
      <GroupedList
        sections={sections}
        renderItem={(entry) => <CalendarEntryItem entry={entry} timeZone={timeZone} />}
        ListEmptyComponent={
          <StatusView
            icon="calendar-outline"
            {...text.emptyAgenda}
            actionLabel={text.addEvent}
            onAction={() => onAddEvent(today)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.lg } });
