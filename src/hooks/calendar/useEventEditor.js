import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import {
  buildEventChanges,
  buildEventForm,
  buildNewEvents,
  listLaterOccurrences,
} from '../../../functions/domain/calendar/eventForm.js';
import { getCalendarDate } from '../../../functions/domain/time.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { useProfile } from '../useProfile.js';
import { useCollectionStore } from '../useRecords.js';
import { useScope } from '../useScope.js';
import { useUndoableDelete } from '../useUndoableDelete.js';

const text = strings.calendar.editor;

/**
 * The form for `event` or, when that is null, for a new event from `values` on `date`.
 * `changedIds` is null until a save or deletion, and then lists the events that it changed.
 */
export function useEventEditor({ event, values, date }) {
  const { clock, createId } = useServices();
  const profile = useProfile();
  const { scope } = useScope();
  const store = useCollectionStore(EVENTS);
  const showSnackbar = useSnackbar();
  const deleteWithUndo = useUndoableDelete(EVENTS);
  const timeZone = profile.time_zone;
  const [initialForm] = useState(() =>
    buildEventForm(event ?? { ...EVENTS.defaults, scope, ...values }, {
      timeZone,
      defaultDate: date ?? getCalendarDate(clock.now(), timeZone),
    }),
  );
  const form = useForm({ defaultValues: initialForm, mode: 'onChange' });
  const [includesLater, setIncludesLater] = useState(false);
  const [changedIds, setChangedIds] = useState(null);
  const laterEvents = event ? listLaterOccurrences(store.getRecords(), event) : [];
  const targetEvents = includesLater ? [event, ...laterEvents] : [event];

  function saveEvent(formValues) {
    // An event that another device deleted meanwhile is saved as a new one.
    const savedEvents = store.saveRecords(
      store.getRecord(event?.id)
        ? buildEventChanges(targetEvents, { form: formValues, initialForm, timeZone })
        : buildNewEvents(formValues, { timeZone, seriesId: createId() }),
    );
    showSnackbar({ message: text.saved(savedEvents.length) });
    setChangedIds(savedEvents.map(({ id }) => id));
  }

  function deleteEvent() {
    const ids = targetEvents.map(({ id }) => id);
    deleteWithUndo(ids, text.deleted(ids.length));
    setChangedIds(ids);
  }

  return {
    form,
    laterCount: laterEvents.length,
    includesLater,
    setIncludesLater,
    changedIds,
    submitForm: form.handleSubmit(saveEvent),
    deleteEvent,
  };
}
