import { appendFooter } from '../drafts/footer.js';
import { measureChannelText } from './measureChannelText.js';

/** Returns the offset of the first word of `text` that does not fit `channel` above `footer`. */
export function findOverflowStart(channel, text, footer = '') {
  const words = [...text.matchAll(/\S{1,30}/gu)];
  let low = 0;
  let high = words.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const prefix = text.slice(0, words[middle].index + words[middle][0].length);
    if (measureChannelText(channel, appendFooter(prefix, footer)).isOverLimit) high = middle;
    else low = middle + 1;
  }
  return words[low]?.index ?? text.length;
}
