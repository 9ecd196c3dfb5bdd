// The rows of Home's Today list. Each builder returns `[{ id, icon, title, subtitle, onPress }]`.

import { getEventDates, listEventsOnDate } from '../../../functions/domain/calendar/eventTimes.js';
import {
  getMessageContent,
  getSenderLabel,
} from '../../../functions/domain/inbox/messageContent.js';
import { summarizeInbox } from '../../../functions/domain/inbox/summarizeInbox.js';
import { KEY_DATE_FIELDS } from '../../../functions/domain/plan/collections.js';
import { getPlanStage } from '../../../functions/domain/plan/currentPlan.js';
import { getOfficeStatus } from '../../../functions/domain/roles/roleStatus.js';
import { isBlank } from '../../../functions/domain/text.js';
import { addCalendarDays, countDaysBetween, DAY_MS } from '../../../functions/domain/time.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import { listReminderItems } from './reminderItems.js';

const text = strings.home.today;
const MAX_FOLLOW_UP_COUNT = 2;
const KEY_DATE_NOTICE_DAYS = 14;
const TERM_END_NOTICE_DAYS = 30;

function listInboxItems({ messages, now, profile, scope, openLink }) {
  const { openCount, oldestOpenAt, dueFollowUps } = summarizeInbox(messages, {
    now,
    timeZone: profile.time_zone,
  });
  const hiddenFollowUpCount = dueFollowUps.length - MAX_FOLLOW_UP_COUNT;
  const openInbox = () => openLink({ name: 'inbox' });
  return [
    openCount > 0 && {
      id: 'open_messages',
      icon: 'chatbubble-ellipses-outline',
      title: text.openMessages[scope](openCount),
      subtitle: text.oldestMessage(Math.floor((now - Date.parse(oldestOpenAt)) / DAY_MS)),
      onPress: openInbox,
    },
    ...dueFollowUps.slice(0, MAX_FOLLOW_UP_COUNT).map((message) => ({
      id: message.id,
      icon: 'alarm-outline',
      title: text.followUp(getSenderLabel(message)),
      subtitle: getMessageContent(message).text,
      numberOfLines: 2,
      onPress: () => openLink({ name: 'inbox_message', params: { messageId: message.id } }),
    })),
    hiddenFollowUpCount > 0 && {
      id: 'more_follow_ups',
      icon: 'alarm-outline',
      title: text.moreFollowUps(hiddenFollowUpCount),
      onPress: openInbox,
    },
  ].filter(Boolean);
}

function listSignUpItems({ contactSummary, saveContactSummary, openLink }) {
  const unseenCount = contactSummary.sign_up_count - contactSummary.seen_sign_up_count;
  if (unseenCount <= 0) return [];
  return [
    {
      id: 'sign_ups',
      icon: 'person-add-outline',
      title: text.signUps(unseenCount),
      subtitle: text.signUpsHint,
      onPress: () => {
        saveContactSummary({ seen_sign_up_count: contactSummary.sign_up_count });
        openLink({ name: 'contacts' });
      },
    },
  ];
}

function describeEventTime(event, { now, today, profile }) {
  if (!event.is_all_day && event.starts_at <= now.toISOString()) return text.underWay;
  const time = event.is_all_day
    ? text.allDay
    : formatInstant(event.starts_at, 'time', profile.time_zone);
  return getEventDates(event, profile.time_zone).firstDate > today ? text.tomorrow(time) : time;
}

/** Lists what remains of today or, when nothing does, tomorrow. */
function listEventItems(context) {
  const { events, drafts, now, today, profile, openLink } = context;
  const listEvents = (date) =>
    listEventsOnDate(events, date, profile.time_zone).filter(
      ({ ends_at }) => ends_at > now.toISOString(),
    );
  const todayEvents = listEvents(today);
  const shownEvents = todayEvents.length > 0 ? todayEvents : listEvents(addCalendarDays(today, 1));
  return shownEvents.map((event) => {
    const draft = drafts.find(({ id, event_id }) => id === event.draft_id || event_id === event.id);
    const draftNote = !isBlank(draft?.body) && text.draftReady(strings.drafts.kinds[draft.kind]);
    return {
      id: event.id,
      icon: 'calendar-outline',
      title: event.title,
      subtitle: [describeEventTime(event, context), draftNote || event.location]
        .filter(Boolean)
        .join(' · '),
      onPress: () => openLink({ name: 'event', params: { eventId: event.id } }),
    };
  });
}

function listKeyDateItems(context) {
  const { plan, today, openLink } = context;
  if (getPlanStage(context) !== 'running') return [];
  const lastNoticeDate = addCalendarDays(today, KEY_DATE_NOTICE_DAYS);
  return KEY_DATE_FIELDS.filter((name) => plan[name] >= today && plan[name] <= lastNoticeDate).map(
    (name) => ({
      id: name,
      icon: 'hourglass-outline',
      tone: 'warning',
      title: strings.roles.dateLabels[name],
      subtitle: text.keyDate(countDaysBetween(today, plan[name])),
      onPress: () => openLink({ name: 'plan', params: { section: 'dates' } }),
    }),
  );
}

function listRoleItems(context) {
  const { profile, today, openLink } = context;
  const onPress = () => openLink({ name: 'role_settings' });
  const hasTermJustEnded =
    getOfficeStatus(profile, today) === 'ended' &&
    countDaysBetween(profile.term_end_date, today) <= TERM_END_NOTICE_DAYS;
  return [
    hasTermJustEnded && {
      id: 'term_ended',
      icon: 'exit-outline',
      title: text.termEnded,
      subtitle: text.termEndedHint,
      onPress,
    },
    getPlanStage(context) === 'finished' && {
      id: 'run_again',
      icon: 'flag-outline',
      title: text.runAgain,
      subtitle: text.runAgainHint,
      onPress,
    },
  ].filter(Boolean);
}

/** An incumbent has one day, so messages, events and deadlines of both scopes are listed. */
export function listTodayItems(context) {
  const builders = [
    listInboxItems,
    listSignUpItems,
    listEventItems,
    listKeyDateItems,
    listReminderItems,
    listRoleItems,
  ];
  return builders.flatMap((listItems) => listItems(context));
}
