import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { listEventsOnDate } from '../../../functions/domain/calendar/eventTimes.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import Row from '../../design/Row.js';
import SectionLabel from '../../design/SectionLabel.js';
import { SPACING } from '../../design/tokens.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import CalendarEntryItem from './CalendarEntryItem.js';
import MonthGrid from './MonthGrid.js';

const text = strings.calendar;

export default function MonthView({ entries, today, timeZone, onShowAgenda, onAddEvent }) {
  const [selectedDate, setSelectedDate] = useState(today);
  const dayEntries = listEventsOnDate(entries, selectedDate, timeZone);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MonthGrid
        entries={entries}
        timeZone={timeZone}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        onShowAgenda={onShowAgenda}
      />
      <SectionLabel>{formatCalendarDate(selectedDate, 'weekday')}</SectionLabel>
      {dayEntries.length === 0 ? (
        <AppText color="textSecondary">{text.emptyDay}</AppText>
      ) : (
        <ListGroup>
          {dayEntries.map((entry) => (
            <CalendarEntryItem key={entry.id} entry={entry} timeZone={timeZone} />
          ))}
        </ListGroup>
      )}
      <Row wrap>
        {selectedDate !== today && (
          <Button
            grow
            variant="secondary"
            label={text.today}
            onPress={() => setSelectedDate(today)}
          />
        )}
        <Button grow icon="add" label={text.addEvent} onPress={() => onAddEvent(selectedDate)} />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
});
