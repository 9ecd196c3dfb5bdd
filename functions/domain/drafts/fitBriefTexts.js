import { MAX_IDEA_LENGTH, MAX_SOURCE_LENGTH } from '../assistant/documentFields.js';
import { truncateText } from '../text.js';

/** Cuts an idea and a source that the app composed, such as a long article, to a brief's limits. */
export function fitBriefTexts({ idea, source_text }) {
  return {
    idea: truncateText(idea ?? '', MAX_IDEA_LENGTH),
    source_text: truncateText(source_text ?? '', MAX_SOURCE_LENGTH),
  };
}
