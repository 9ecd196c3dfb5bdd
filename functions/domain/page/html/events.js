import { groupBy } from 'es-toolkit/array';
import { html } from 'hono/html';
import { getEventDates } from '../../calendar/eventTimes.js';
import { countDaysBetween } from '../../time.js';
import { formatPageDate, formatUpcomingDate } from './dates.js';
import { renderCollapsibleList, renderItemTitle } from './lists.js';

function formatEventTimes(event, locale) {
  return [event.starts_at, event.ends_at].map((instant) =>
    formatPageDate(instant, { locale, format: 'time', timeZone: event.time_zone }),
  );
}

function formatEventPeriod(event, view) {
  const { firstDate, lastDate } = getEventDates(event, event.time_zone);
  const [startDay, endDay] = [firstDate, lastDate].map((date) => formatUpcomingDate(date, view));
  const isMultiDay = lastDate > firstDate;
  if (event.is_all_day) {
    return isMultiDay ? `${startDay} – ${endDay}` : `${startDay}\n${view.strings.events.allDay}`;
  }
  const [startTime, endTime] = formatEventTimes(event, view.locale);
  if (isMultiDay) return `${startDay}, ${startTime} –\n${endDay}, ${endTime}`;
  return `${startDay}\n${startTime === endTime ? startTime : `${startTime} – ${endTime}`}`;
}

/** Events with equal keys differ only in their date. */
function getRepeatKey(event, locale) {
  const { firstDate, lastDate } = getEventDates(event, event.time_zone);
  const dayCount = countDaysBetween(firstDate, lastDate);
  return JSON.stringify([event.title, event.location, dayCount, formatEventTimes(event, locale)]);
}

function renderCalendarLink(event, { pagePath, strings }, dateText) {
  const { addToCalendar } = strings.events;
  const path = `${pagePath}/events/${encodeURIComponent(event.id)}.ics`;
  const label = [`${addToCalendar}: ${event.title}`, dateText].filter(Boolean).join(', ');
  return html`<a href="${path}" aria-label="${label}">${dateText ?? addToCalendar}</a>`;
}

function renderRepeats(repeats, view) {
  if (repeats.length === 0) return null;
  const links = repeats.map((event) => {
    const { firstDate } = getEventDates(event, event.time_zone);
    return renderCalendarLink(event, view, formatUpcomingDate(firstDate, view));
  });
  return html`<details class="repeats">
    <summary>${view.strings.events.moreDates(repeats.length)}</summary>
    ${links}
  </details>`;
}

function renderEvent([event, ...repeats], view) {
  const { firstDate } = getEventDates(event, event.time_zone);
  const month = formatPageDate(firstDate, { locale: view.locale, format: 'month' });
  return html`<li>
    <div class="date" aria-hidden="true">${month}<b>${Number(firstDate.slice(8))}</b></div>
    <div>
      ${renderItemTitle(event.title)}
      <time class="text" datetime="${event.starts_at}">${formatEventPeriod(event, view)}</time>
      ${event.location && html`<p>${event.location}</p>`} ${renderCalendarLink(event, view)}
      ${renderRepeats(repeats, view)}
    </div>
  </li>`;
}

/** A repeating event is listed once, at its next date, so it does not bury the others. */
export function renderEvents(view) {
  const groups = groupBy(view.events, (event) => getRepeatKey(event, view.locale));
  const items = Object.values(groups).map((events) => renderEvent(events, view));
  return renderCollapsibleList(items, { className: 'events', strings: view.strings });
}
