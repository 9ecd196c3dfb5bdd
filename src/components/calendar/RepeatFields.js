import { useWatch } from 'react-hook-form';
import {
  getWeekIndex,
  isValidOccurrenceCount,
  listOccurrenceDates,
  listRepeats,
  MAX_OCCURRENCE_COUNT,
} from '../../../functions/domain/calendar/repeats.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import SelectField from '../../design/SelectField.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { formatWeekday } from '../../i18n/formatWeekday.js';
import { strings } from '../../i18n/strings.js';

const { editor: text, repeats } = strings.calendar;
const COUNT_RULES = {
  validate: (count, { repeat }) =>
    repeat === 'none' ||
    isValidOccurrenceCount(Number(count)) ||
    text.occurrenceCountInvalid(MAX_OCCURRENCE_COUNT),
};

function describeLastOccurrence(date, repeat, count) {
  if (!isValidOccurrenceCount(count)) return undefined;
  return text.lastOccurrence(formatCalendarDate(listOccurrenceDates(date, repeat, count).at(-1)));
}

export default function RepeatFields({ control }) {
  const [date, repeat, count] = useWatch({
    control,
    name: ['start_date', 'repeat', 'occurrence_count'],
  });
  const dateParts = {
    weekday: formatWeekday(date),
    weekIndex: getWeekIndex(date),
    dayOfMonth: Number(date.slice(8)),
  };
  const options = listRepeats(date).map((value) => ({ value, label: repeats[value](dateParts) }));
  return (
    <>
      <FormField
        component={SelectField}
        control={control}
        name="repeat"
        label={text.repeat}
        options={options}
      />
      {repeat !== 'none' && (
        <FormTextField
          control={control}
          name="occurrence_count"
          label={text.occurrenceCount}
          inputMode="numeric"
          rules={COUNT_RULES}
          hint={describeLastOccurrence(date, repeat, Number(count))}
        />
      )}
    </>
  );
}
