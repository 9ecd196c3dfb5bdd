import { mapValues } from 'es-toolkit/object';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { countEntriesByDate } from '../../../functions/domain/calendar/calendarEntries.js';
import { getMonthRange } from '../../../functions/domain/calendar/repeats.js';
import { useServices } from '../../contexts/ServicesContext.js';
import Card from '../../design/Card.js';
import { SPACING } from '../../design/tokens.js';
import CalendarDay from './CalendarDay.js';
import MonthHeader from './MonthHeader.js';

// Calendar reads its theme only on mount, so colours come from CalendarDay instead.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
// Calendar's own header has English names only; MonthHeader follows the device's locale.
const HiddenHeader = () => null;

export default function MonthGrid({
  entries,
  timeZone,
  today,
  selectedDate,
  onSelectDate,
  onShowAgenda,
}) {
  const { firstWeekday } = useServices().getDeviceLocale();
  const monthStart = getMonthRange(selectedDate).firstDate;
  const entryCounts = useMemo(
    () => countEntriesByDate(entries, getMonthRange(monthStart), timeZone),
    [entries, monthStart, timeZone],
  );
  const markings = mapValues(entryCounts, (entryCount) => ({ entryCount }));
  markings[today] = { ...markings[today], isToday: true };
  markings[selectedDate] = { ...markings[selectedDate], isSelected: true };

  function changeMonth(monthOffset) {
    const { firstDate, lastDate } = getMonthRange(selectedDate, monthOffset);
    onSelectDate(today >= firstDate && today <= lastDate ? today : firstDate);
  }

  return (
    <Card style={styles.card}>
      <MonthHeader
        date={selectedDate}
        firstWeekday={firstWeekday}
        onChangeMonth={changeMonth}
        onShowAgenda={onShowAgenda}
      />
      <Calendar
        initialDate={monthStart}
        firstDay={firstWeekday}
        hideExtraDays
        markedDates={markings}
        dayComponent={CalendarDay}
        customHeader={HiddenHeader}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, gap: SPACING.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
