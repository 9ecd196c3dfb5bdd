import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import {
  buildEventChanges,
  buildEventForm,
  buildNewEvents,
  listLaterOccurrences,
} from '../../../functions/domain/calendar/eventForm.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { strings } from '../../i18n/strings.js';
import { useProfile } from '../useProfile.js';
import { useCollectionStore } from '../useRecords.js';
import { useScope } from '../useScope.js';

const text = strings.calendar.editor;

/**
 * The form for `event` or, when that is null, for a new event from `values` on `date`.
 * `outcome` is null until a save or deletion, and then holds the changed `events` and the
 * `snackbar` to show when the editor closes.
 */
export function useEventEditor({ event, values, date }) {
  const { clock, createId } = useServices();
  const profile = useProfile();
  const { scope } = useScope();
  const store = useCollectionStore(EVENTS);
  const timeZone = profile.time_zone;
  const [initialForm] = useState(() =>
    buildEventForm(event ?? { ...EVENTS.defaults, scope, ...values }, {
      timeZone,
      now: clock.now(),
      defaultDate: date,
    }),
  );
  const form = useForm({ defaultValues: initialForm, mode: 'onChange' });
  const [includesLater, setIncludesLater] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const laterEvents = event ? listLaterOccurrences(store.getRecords(), event) : [];
  const targetEvents = includesLater ? [event, ...laterEvents] : [event];

  function saveEvent(formValues) {
    // An event that another device deleted meanwhile is saved as a new one.
    const savedEvents = store.saveRecords(
      store.getRecord(event?.id)
        ? buildEventChanges(targetEvents, { form: formValues, initialForm, timeZone })
        : buildNewEvents(formValues, { timeZone, seriesId: createId() }),
    );
    setOutcome({ events: savedEvents, snackbar: { message: text.saved(savedEvents.length) } });
  }

  function deleteEvent() {
    const events = store.deleteRecords(targetEvents.map(({ id }) => id));
    const snackbar = {
      message: text.deleted(events.length),
      actionLabel: strings.common.undo,
      onAction: () => store.restoreRecords(events),
    };
    setOutcome({ events, snackbar });
  }

  return {
    form,
    laterCount: laterEvents.length,
    includesLater,
    setIncludesLater,
    outcome,
    submitForm: form.handleSubmit(saveEvent),
    deleteEvent,
  };
}
