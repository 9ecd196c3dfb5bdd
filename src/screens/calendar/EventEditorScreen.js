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
import StatusView from '../../design/StatusView.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useEventEditor } from '../../hooks/calendar/useEventEditor.js';
import { useRecord } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const COLLECTIONS = [EVENTS];
const text = strings.calendar.editor;

function EventEditor({ eventId, values, date }) {
  const navigation = useNavigation();
  const event = useRecord(EVENTS, eventId);
  const editor = useEventEditor({ event, values, date });
  const { form, changedIds } = editor;
  const { isDirty } = form.formState;
  const isFinished = changedIds !== null;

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
      onDelete={editor.deleteEvent}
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
      <DetailFields control={form.control} />
      <ScheduleFields form={form} />
      {!eventId && <RepeatFields control={form.control} />}
      <VisibilityField control={form.control} />
      <LinkFields control={form.control} />
      <DiscardGuard isActive={isDirty && !isFinished} {...text.discard} />
      {isFinished && (
        <PublishEventSheet eventIds={changedIds} onClose={() => navigation.goBack()} />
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
