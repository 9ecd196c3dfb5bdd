import { useWatch } from 'react-hook-form';
import { computeMovedEnd, isEndValid } from '../../../functions/domain/calendar/eventForm.js';
import { listRepeats } from '../../../functions/domain/calendar/repeats.js';
import { useServices } from '../../contexts/ServicesContext.js';
import DateField from '../../design/DateField.js';
import FormField from '../../design/FormField.js';
import ListGroup from '../../design/ListGroup.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

const text = strings.calendar.editor;
const END_RULES = { validate: (endDate, values) => isEndValid(values) || text.endInvalid };

export default function ScheduleFields({ form }) {
  const values = useWatch({ control: form.control });
  const timeZone = useProfile().time_zone;
  const isDeviceTimeZone = useServices().getDeviceLocale().timeZone === timeZone;

  function applyChanges(changes) {
    Object.entries(changes).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );
    form.trigger('end_date');
  }

  function moveStart(changes) {
    const repeats = listRepeats(changes.start_date ?? values.start_date);
    // Only the weekday-of-month repeats depend on the date, and the last entry is always one.
    const repeat = repeats.includes(values.repeat) ? values.repeat : repeats.at(-1);
    applyChanges({ ...changes, ...computeMovedEnd(values, changes), repeat });
  }

  return (
    <>
      <ListGroup>
        <ToggleItem
          title={strings.calendar.allDay}
          value={values.is_all_day}
          onChange={(is_all_day) => applyChanges({ is_all_day })}
        />
      </ListGroup>
      <DateField
        label={text.startDate}
        value={values.start_date}
        onChange={(start_date) => moveStart({ start_date })}
      />
      {!values.is_all_day && (
        <DateField
          mode="time"
          label={text.startTime}
          hint={isDeviceTimeZone ? undefined : text.timeZoneHint(timeZone)}
          value={values.start_time}
          onChange={(start_time) => moveStart({ start_time })}
        />
      )}
      <FormField
        component={DateField}
        control={form.control}
        name="end_date"
        label={text.endDate}
        rules={END_RULES}
      />
      {!values.is_all_day && (
        <DateField
          mode="time"
          label={text.endTime}
          value={values.end_time}
          onChange={(end_time) => applyChanges({ end_time })}
        />
      )}
    </>
  );
}
