import { uniq } from 'es-toolkit/array';
import { MAX_ALIAS_LENGTH } from './limits.js';

const TITLES =
  /^(?:(?:Mr|Mrs|Ms|Dr|Rev|Prof|Hon|Sir|Dame|Cllr|Councill?or|Council ?(?:member|man|woman)|Alder(?:man|woman)|Mayor|Commissioner|Judge|Sheriff|Sen|Senator|Rep|Representative)\.? )+/i;
const SUFFIXES = /(?:,? (?:Jr|Sr|II|III|IV|Esq|Ph\.?D|M\.?D|MP|MSP|MLA|TD|MBE|OBE)\.?)+$/;
const NAME_WITH_NICKNAME = /^(.+) ["“(](.+)["”)] (.+)$/;

/** Returns `displayName` and the forms that reporters use: `Dr. Robert "Bob" Roe` is also Bob Roe. */
export function listDisplayNameForms(displayName) {
  const plainName = displayName.trim().replace(TITLES, '').replace(SUFFIXES, '');
  const forms = ['$1 $3', '$2 $3'].map((form) => plainName.replace(NAME_WITH_NICKNAME, form));
  // A surname alone would match everyone who shares it.
  return uniq([displayName, ...forms.filter((form) => form.includes(' '))]);
}

/** The rules cannot check list elements, so an alias may be of any type or length. */
export function listProfileNames(profile) {
  const aliases = profile.name_aliases.filter(
    (alias) => typeof alias === 'string' && alias.length <= MAX_ALIAS_LENGTH,
  );
  return [...listDisplayNameForms(profile.display_name), ...aliases];
}
