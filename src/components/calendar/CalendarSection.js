import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { buildCalendarEntries } from '../../../functions/domain/calendar/calendarEntries.js';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { getCalendarDate } from '../../../functions/domain/time.js';
import { useDeviceValue } from '../../hooks/useDeviceValue.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import CollectionBoundary from '../common/CollectionBoundary.js';
import AgendaView from './AgendaView.js';
import MonthView from './MonthView.js';

const COLLECTIONS = [EVENTS];

export default function CalendarSection() {
  const navigation = useNavigation();
  const events = useRecords(EVENTS);
  const campaigns = useRecords(CAMPAIGNS);
  const timeZone = useProfile().time_zone;
  const [view, setView] = useDeviceValue('calendar_view', 'month');
  const viewProps = {
    entries: useMemo(() => buildCalendarEntries(events, campaigns), [events, campaigns]),
    today: getCalendarDate(useNow(), timeZone),
    timeZone,
    onAddEvent: (date) => navigation.navigate('EventEditor', { date }),
  };
  return (
    <CollectionBoundary collections={COLLECTIONS}>
      {view === 'month' ? (
        <MonthView {...viewProps} onShowAgenda={() => setView('agenda')} />
      ) : (
        <AgendaView {...viewProps} onShowMonth={() => setView('month')} />
      )}
    </CollectionBoundary>
  );
}
