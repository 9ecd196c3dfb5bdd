import { html } from 'hono/html';
import { getEventDates } from '../../calendar/eventTimes.js';
import { formatPageDate, formatUpcomingDate } from './dates.js';
import { renderCollapsibleList, renderItemTitle } from './lists.js';

function formatEventPeriod(event, view) {
  const { firstDate, lastDate } = getEventDates(event, event.time_zone);
  const [startDay, endDay] = [firstDate, lastDate].map((date) => formatUpcomingDate(date, view));
  const isMultiDay = lastDate > firstDate;
  if (event.is_all_day) {
    return isMultiDay ? `${startDay} – ${endDay}` : `${startDay}\n${view.strings.events.allDay}`;
  }
  const [startTime, endTime] = [event.starts_at, event.ends_at].map((instant) =>
    formatPageDate(instant, { locale: view.locale, format: 'time', timeZone: event.time_zone }),
  );
  if (isMultiDay) return `${startDay}, ${startTime} –\n${endDay}, ${endTime}`;
  return `${startDay}\n${startTime === endTime ? startTime : `${startTime} – ${endTime}`}`;
}

function renderEvent(event, view) {
  const { firstDate } = getEventDates(event, event.time_zone);
  const month = formatPageDate(firstDate, { locale: view.locale, format: 'month' });
  const calendarPath = `${view.pagePath}/events/${encodeURIComponent(event.id)}.ics`;
  const linkText = view.strings.events.addToCalendar;
  return html`<li>
    <div class="date" aria-hidden="true">${month}<b>${Number(firstDate.slice(8))}</b></div>
    <div>
      ${renderItemTitle(event.title)}
      <time class="text" datetime="${event.starts_at}">${formatEventPeriod(event, view)}</time>
      ${event.location && html`<p>${event.location}</p>`}
      <a href="${calendarPath}" aria-label="${linkText}: ${event.title}">${linkText}</a>
    </div>
  </li>`;
}

export function renderEvents(view) {
  const items = view.events.map((event) => renderEvent(event, view));
  return renderCollapsibleList(items, { className: 'events', strings: view.strings });
}
