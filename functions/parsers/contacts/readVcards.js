import iconv from 'iconv-lite';
import quotedPrintable from 'libqp';
import VCard from 'vcf';
import { isMobileLabel, isVoiceLabel } from './cellValues.js';

const HEADERS = ['Name', 'First name', 'Last name', 'Email', 'Mobile', 'Phone', 'Categories'];

const listProperties = (card, name) => [card.get(name) ?? []].flat();
const getTypes = (property) => [property.type ?? []].flat().join(',');
const unescapeText = (text) =>
  text.replace(/\\(.)/g, (match, character) => (/n/i.test(character) ? ' ' : character));

/** Android writes vCard 2.1, in which a value with an accent is quoted-printable. */
function decodeValue(property) {
  const value = property?.valueOf() ?? '';
  if (value === '' || !/quoted-printable/i.test(`${property.encoding} ${getTypes(property)}`))
    return value;
  return iconv.decode(quotedPrintable.decode(value), property.charset ?? 'utf-8');
}

/** Apple and Google put a label that is no standard type in a second property of the same group. */
function getLabel(card, property) {
  const label = listProperties(card, 'xAbLabel').find(({ group }) => group === property.group);
  return `${getTypes(property)},${decodeValue(label)}`;
}

function readCard(card) {
  const joinValues = (properties) =>
    properties.map((property) => unescapeText(decodeValue(property))).join(' ::: ');
  const [lastName = '', firstName = ''] = decodeValue(listProperties(card, 'n')[0])
    .split(/(?<!\\);/)
    .map(unescapeText);
  const voiceNumbers = listProperties(card, 'tel').filter((property) =>
    isVoiceLabel(getLabel(card, property)),
  );
  return [
    joinValues(listProperties(card, 'fn').slice(0, 1)),
    firstName,
    lastName,
    joinValues(listProperties(card, 'email')).replace(/\s/g, ''),
    joinValues(voiceNumbers.filter((property) => isMobileLabel(getLabel(card, property)))),
    joinValues(voiceNumbers),
    joinValues(listProperties(card, 'categories')).replace(/\b(myContacts|starred)\b/g, ''),
  ];
}

/** Returns a header row and one row a card. It throws on a card that is cut off. */
export function readVcards(text) {
  // The parser accepts only CRLF, and does not join quoted-printable soft line breaks.
  const normalizedText = text
    .trim()
    .replace(/\r*\n|\r/g, '\r\n')
    .replace(/^[^:\r\n]*QUOTED-PRINTABLE[^:\r\n]*:(.*=\r\n)+/gim, (lines) =>
      lines.replaceAll('=\r\n', ''),
    );
  return [HEADERS, ...VCard.parse(normalizedText).map(readCard)];
}
