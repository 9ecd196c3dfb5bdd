import { orderBy } from 'es-toolkit/array';
import { normalizeForSearch } from '../text.js';
import { getMessageContent } from './messageContent.js';

const SORT_ORDERS = {
  open: { key: 'created_at', direction: 'asc' },
  waiting: { key: 'follow_up_date', direction: 'asc' },
  replied: { key: 'created_at', direction: 'desc' },
  closed: { key: 'created_at', direction: 'desc' },
};

/** Unfinished messages are listed most urgent first, and finished ones newest first. */
export function listMessagesByStatus(messages, status) {
  const { key, direction } = SORT_ORDERS[status];
  const matches = messages.filter((message) => message.status === status && !message.erase_at);
  return orderBy(matches, [key], [direction]);
}

function getSearchText(message) {
  const { name, email, phone, text } = getMessageContent(message);
  const replyTexts = message.replies.map((reply) => reply.text);
  return normalizeForSearch([name, email, phone, text, message.notes, ...replyTexts].join('\n'));
}

/** Returns the messages whose sender, text, notes or replies contain every word of `query`. */
export function searchMessages(messages, query) {
  const terms = normalizeForSearch(query).split(/\s+/);
  return messages.filter((message) => {
    const searchText = getSearchText(message);
    return terms.every((term) => searchText.includes(term));
  });
}
