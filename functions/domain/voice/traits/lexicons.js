// Word lists for the traits that depend on a language. Other languages get the remaining traits.

import { maxBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

const MIN_MARKER_SHARE = 0.1;

export const parseWordList = (words) => new Set(words.split(' '));

/** `markers` are frequent words that identify the language. */
const WORD_LISTS = {
  en: {
    markers: "the and of for that with this our you are is it we we're i'm i'll will have at my",
    singular: "i i'm i've i'll i'd me my mine myself",
    plural: "we we're we've we'll we'd us our ours ourselves let's",
  },
  es: {
    markers: 'el los las y que de en del por para con una es la nuestro nuestra',
    singular: 'yo me mi mis mí conmigo soy estoy tengo quiero voy',
    plural: 'nosotros nosotras nos nuestro nuestra nuestros nuestras somos hemos vamos',
  },
  fr: {
    markers: 'le les et des du est pour dans une nous je de la que vous',
    singular: "je j'ai me moi mon ma mes",
    plural: 'nous notre nos',
  },
  de: {
    markers: 'der die das und ist nicht für mit wir ich den ein eine zu',
    singular: 'ich mich mir mein meine meinen meiner meinem',
    plural: 'wir uns unser unsere unseren unserer unserem',
  },
  pt: {
    markers: 'o os e que de do da em para com uma não é nosso nossa',
    singular: 'eu me meu minha meus minhas comigo sou estou tenho quero vou',
    plural: 'nós nosso nossa nossos nossas conosco somos estamos temos vamos',
  },
  it: {
    markers: 'il gli e che di della per con una non è la nostro nostra',
    singular: 'io mi mio mia miei mie ho voglio',
    plural: 'noi nostro nostra nostri nostre siamo abbiamo vogliamo',
  },
  nl: {
    markers: 'de het een en van voor niet met dat wij ik onze zijn is we',
    singular: 'ik mij me mijn',
    plural: 'wij we ons onze',
  },
  ru: {
    markers: 'и в не на что это для мы я с',
    singular: 'я меня мне мной мой моя моё мои',
    plural: 'мы нас нам нами наш наша наше наши',
  },
};

const LEXICONS = Object.entries(WORD_LISTS).map(([language, lists]) => ({
  language,
  ...mapValues(lists, parseWordList),
}));

export const FUNCTION_WORDS = parseWordList(
  Object.values(WORD_LISTS).flatMap(Object.values).join(' '),
);

/** Each pattern applies to lowercase English words joined by spaces. */
export const ENGLISH_PATTERNS = {
  contraction: /\w(?:n't|'re|'ve|'ll|'d|'m)\b|\b(?:it|that|there|here|what|let|he|she|who)'s\b/g,
  expansion:
    /\b(?:(?:do|does|did|is|are|was|will|would|should|could|have|has) not|cannot|i am|(?:we|you|they) are|(?:it|that|there) is|(?:i|we) will|let us)\b/g,
  american:
    /\b(?:(?:neighb|col|fav|hon|lab|behavi|harb)or(?:s|ed|ing|ite|hoods?)?|centers?|theaters?|defense|traveled|canceled|(?:organ|recogn|real|priorit|apolog|modern)iz\w+)\b/g,
  british:
    /\b(?:(?:neighb|col|fav|hon|lab|behavi|harb)our\w*|centres?|theatres?|defence|programmes?|travelled|(?:organ|recogn|real|priorit|apolog|modern)is(?:e[sdr]?|ing|ations?))\b/g,
};

/** Each pattern applies to lowercase Spanish words joined by spaces. */
export const SPANISH_PATTERNS = {
  familiar: /(?<!\S)(?:tú|tus?|te|ti|contigo|tuy[oa]s?|puedes|tienes|quieres|eres)(?!\S)/g,
  formal: /(?<!\S)usted(?!\S)/g,
  // Spanish drops "nosotros", so the verb ending carries it. The exceptions are not verbs.
  pluralVerb:
    /(?<!\S)(?!(?:extremos|supremos|tramos|reclamos|\S*gramos|\S*[áéíóú]\S*[ai]mos)(?!\S))\S{2,}[aei]mos(?!\S)/g,
};

export function countListedWords(words, wordSet) {
  return words.filter((word) => wordSet.has(word)).length;
}

/** Returns the lexicon of the language of the normalised `words`, or null when none fits. */
export function findLexicon(words) {
  const lexicon = maxBy(LEXICONS, ({ markers }) => countListedWords(words, markers));
  const markerCount = countListedWords(words, lexicon.markers);
  return markerCount > 0 && markerCount >= MIN_MARKER_SHARE * words.length ? lexicon : null;
}
