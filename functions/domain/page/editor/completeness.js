import { isBlank } from '../../text.js';
import { isBlankItem } from './items.js';

/** The sections that a first version needs, in the order in which the guide asks for them. */
export const SETUP_SECTIONS = ['bio', 'priorities', 'positions', 'contacts'];
export const CONTENT_SECTIONS = [...SETUP_SECTIONS, 'actions'];

export function isSectionFilled(page, section) {
  const content = page[section];
  return Array.isArray(content) ? !content.every(isBlankItem) : !isBlank(content);
}

export function listMissingSections(page) {
  return SETUP_SECTIONS.filter((section) => !isSectionFilled(page, section));
}
