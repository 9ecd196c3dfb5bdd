import EventEditorScreen from '../../screens/calendar/EventEditorScreen.js';

export const routes = { EventEditor: EventEditorScreen };
