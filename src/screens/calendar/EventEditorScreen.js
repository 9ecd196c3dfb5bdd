import { useNavigation } from '@react-navigation/native';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import DetailFields from '../../components/calendar/DetailFields.js';
import EventMenu from '../../components/calendar/EventMenu.js';
import LinkFields from '../../components/calendar/LinkFields.js';
import RepeatFields from '../../components/calendar/RepeatFields.js';
import ScheduleFields from '../../components/calendar/ScheduleFields.js';
import VisibilityField from '../../components/calendar/VisibilityField.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import PublishEventSheet from '../../components/page/PublishEventSheet.js';
import Button from '../../design/Button.js';
import DiscardGuard from '../../design/DiscardGuard.js';
import ListGroup from '../../design/ListGroup.js';
import Screen from '../../design/Screen.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import StatusView from '../../design/StatusView.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useEventEditor } from '../../hooks/calendar/useEventEditor.js';
import { useRecord } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const COLLECTIONS = [EVENTS];
const text = strings.calendar.editor;

function EventEditor({ eventId, values, date }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const event = useRecord(EVENTS, eventId);
  const editor = useEventEditor({ event, values, date });
  const { form, outcome } = editor;
  const { isDirty } = form.formState;
  const isFinished = outcome !== null;

  function closeEditor() {
    showSnackbar(outcome.snackbar);
    navigation.goBack();
  }

  if (eventId && event === null && !isDirty && !isFinished) {
    return (
      <Screen title={text.editTitle}>
        <StatusView icon="calendar-outline" {...text.missing} />
      </Screen>
    );
  }
  const menu = event && (
    <EventMenu
      event={event}
      onDraftLinked={(draftId) => form.resetField('draft_id', { defaultValue: draftId })}
    />
  );
  return (
    <Screen
      title={eventId ? text.editTitle : text.newTitle}
      trailing={menu}
      footer={<Button label={text.save} isLoading={isFinished} onPress={editor.submitForm} />}
    >
      {editor.laterCount > 0 && (
        <ListGroup>
          <ToggleItem
            icon="repeat-outline"
            title={text.includeLater(editor.laterCount)}
            subtitle={text.includeLaterHint}
            value={editor.includesLater}
            onChange={editor.setIncludesLater}
          />
        </ListGroup>
      )}
      <DetailFields form={form} isNew={!eventId} />
      <ScheduleFields form={form} />
      {!eventId && <RepeatFields control={form.control} />}
      <VisibilityField control={form.control} />
      <LinkFields control={form.control} />
      {event && <Button variant="destructive" label={text.delete} onPress={editor.deleteEvent} />}
      <DiscardGuard isActive={isDirty && !isFinished} {...text.discard} />
      {isFinished && (
        <PublishEventSheet eventIds={outcome.events.map(({ id }) => id)} onClose={closeEditor} />
      )}
    </Screen>
  );
}

/** Params: `eventId`, or for a new event `values` (EVENTS fields) and `date`. */
export default function EventEditorScreen({ route: { params } }) {
  return (
    <CollectionBoundary collections={COLLECTIONS} screenTitle={text.editTitle}>
      <EventEditor key={params?.eventId} {...params} />
    </CollectionBoundary>
  );
}
