// Words whose replacement corrects a fact or the grammar, and so says nothing about style.

import { memoize } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { NUMBER_WORDS_SOURCE } from '../../assistant/claims/numberWords.js';
import { FUNCTION_WORDS, parseWordList } from '../traits/lexicons.js';

const NUMBER_WORD_PATTERN = new RegExp(`^${NUMBER_WORDS_SOURCE}$`);
const FACT_WORDS = parseWordList(
  'today tonight tomorrow yesterday morning afternoon evening noon midnight next last pm ' +
    'day days week weeks weekend month months year years hour hours minutes ' +
    'spring summer fall autumn winter north south east west percent half dozen ' +
    'hundred hundreds thousand thousands million millions billion ' +
    'tarde noche mediodía próximo próxima pasado pasada día días semana semanas mes meses año años ' +
    'hora horas minutos primavera verano otoño invierno norte sur oeste mitad cientos miles ' +
    "hoy mañana ayer aujourd'hui demain hier heute morgen gestern hoje amanhã ontem oggi domani",
);

const GRAMMAR_WORDS = parseWordList(
  'a an to in on by from as or but if so not no be am was were been has had do does did can ' +
    'could would should he she they him her his them their your these those there who which ' +
    'un al lo le les se su sus si pero como este esta estos estas ese esa son fue ha han hay',
);

/** Returns the lowercase names of the months and weekdays in `language`. */
const getCalendarWords = memoize((language) => {
  const names = [{ month: 'long' }, { month: 'short' }, { weekday: 'long' }].flatMap((options) => {
    const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    // The first days of a year's months fall on all seven weekdays.
    return range(12).map((month) => formatter.format(new Date(Date.UTC(2000, month, 1))));
  });
  return new Set(names.map((name) => name.toLowerCase()));
});

/** `word` is normalised. `language` is a BCP 47 tag, of which the primary subtag is used. */
export function isFactWord(word, language) {
  const calendarWords = getCalendarWords(language.match(/^[a-z]{2,3}\b/)?.[0] ?? 'en');
  return (
    /\p{N}/u.test(word) ||
    NUMBER_WORD_PATTERN.test(word) ||
    FACT_WORDS.has(word) ||
    calendarWords.has(word)
  );
}

export function isGrammarWord(word) {
  return GRAMMAR_WORDS.has(word) || FUNCTION_WORDS.has(word) || /^[a-z]$/.test(word);
}
