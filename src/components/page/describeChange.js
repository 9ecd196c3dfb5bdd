import { isEqual } from 'es-toolkit/predicate';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import { formatEventStart } from './formatEventStart.js';
import { GROUP_SCREENS } from './pageRoutes.js';

const { changes: texts, contacts, fields, layout } = strings.page;

const TYPE_ICONS = { added: 'add', removed: 'remove', reordered: 'swap-vertical' };
const FIELD_ICONS = {
  events: 'calendar-outline',
  brand_kit: 'color-palette-outline',
  profile: 'id-card-outline',
};

const describeSwitch = (isOn) => (isOn ? texts.on : texts.off);
const describeSections = (names) => names.map((name) => fields[name]).join(', ') || texts.none;

const VALUE_FORMATTERS = {
  photo_path: (assetId) => (assetId ? texts.photoAdded : texts.photoRemoved),
  is_progress_shown: describeSwitch,
  is_sign_up_enabled: describeSwitch,
  is_message_enabled: describeSwitch,
  layout: (name) => layout.names[name],
  locale: (locale) => layout.locales[locale] ?? texts.automatic,
  scope: (scope) => layout.scopes[scope]?.label ?? texts.automatic,
  section_order: describeSections,
  hidden_sections: describeSections,
  status: (status) => strings.home.commitments.statuses[status],
  type: (type) => contacts.types[type],
  date: (date) => formatCalendarDate(date),
  action_ids: (ids) => (ids.length > 0 ? texts.linkedActions(ids.length) : ''),
};
const ITEM_KEYS = ['title', 'date', 'status', 'action_ids', 'text', 'type', 'value', 'location'];

/** Returns the value of the page field or item key `name` in the user's words. */
export function describeValue(name, value) {
  return VALUE_FORMATTERS[name]?.(value) ?? value;
}

function joinItemValues(item) {
  const values = ITEM_KEYS.filter((key) => item[key]).map((key) => describeValue(key, item[key]));
  return [...values, item.starts_at && formatEventStart(item)].filter(Boolean).join(' · ');
}

function describeSetting({ field, before, after }) {
  if (field in VALUE_FORMATTERS) return describeValue(field, after);
  const changedKeys = Object.keys(after).filter((key) => !isEqual(before[key], after[key]));
  return changedKeys.map((key) => texts.details[key]).join(', ');
}

function describeTexts(change) {
  const { type, before, after } = change;
  if (type === 'setting') return { beforeText: '', afterText: describeSetting(change) };
  if (type === 'text') return { beforeText: before, afterText: after };
  return { beforeText: joinItemValues(before ?? {}), afterText: joinItemValues(after ?? {}) };
}

/** Returns `{ icon, title, beforeText, afterText }` for one result of listPageChanges. */
export function describeChange(change, positionsHeading) {
  const { type, field, group } = change;
  const noun = texts.nouns[field === 'positions' ? positionsHeading : field];
  return {
    icon: TYPE_ICONS[type] ?? FIELD_ICONS[field] ?? GROUP_SCREENS[group].icon,
    title: texts.titles[type]?.(noun) ?? fields[field],
    ...describeTexts(change),
  };
}
