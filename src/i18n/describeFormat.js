import {
  getFormatSize,
  getPaperSeries,
  PRINT_DPI,
} from '../../functions/domain/designs/formats.js';
import { designs } from './en/designs.js';

const NO_BREAK_SPACE = '\u00a0';

/** Returns two texts: the channels that a design format suits, and its size in `country`. */
export function describeFormat(format, country) {
  const { use, paper } = designs.formats[format];
  const size = paper
    ? designs.printSize(paper[getPaperSeries(country)], PRINT_DPI)
    : designs.pixelSize(getFormatSize(format, country));
  return [use, size.replaceAll(' ', NO_BREAK_SPACE)];
}
