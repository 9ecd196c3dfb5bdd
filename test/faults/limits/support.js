import { range } from 'es-toolkit/math';
import { escapeRegExp } from 'es-toolkit/string';
import { formatNumber } from '../../../src/i18n/format.js';

const UUID_LENGTH = 36;

/** Returns `count` ids that are as long as real ones. */
export function buildIds(count) {
  return range(count).map((index) => String(index).padStart(UUID_LENGTH, '0'));
}

/** Matches `limit` as the machine's locale writes it. */
export function buildLimitPattern(limit) {
  return new RegExp(`\\b${escapeRegExp(formatNumber(limit))}\\b`);
}
