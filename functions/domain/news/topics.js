import { countSharedWords, extractKeywords } from './words.js';

// A topic with one of `names` also matches `terms`. Both are English and Spanish, without accents.
// `feedTopic` is the catalogue's `topic`.
const THEMES = [
  {
    names: 'transit transport transportation transporte',
    terms: 'bus rail train tram subway commuter fare autobus tren tranvia',
  },
  {
    names: 'housing rent homelessness vivienda alquiler',
    terms:
      'tenant landlord apartment zoning homeless eviction mortgage inquilino desalojo desahucio hipoteca',
    feedTopic: 'housing',
  },
  {
    names: 'school education escuela educacion',
    terms:
      'teacher student classroom pupil college university headteacher maestro estudiante alumno colegio escolar',
    feedTopic: 'education',
  },
  {
    names: 'road traffic infrastructure carretera trafico',
    terms:
      'pothole bridge highway paving sidewalk intersection crossing pavement roadworks bache puente acera',
  },
  {
    names: 'safety crime police policing justice seguridad policia',
    terms: 'sheriff firefighter shooting theft jail collision bombero tiroteo robo carcel',
    feedTopic: 'justice',
  },
  { names: 'tax impuesto', terms: 'levy taxpayer millage', feedTopic: 'economy' },
  {
    names: 'budget spending presupuesto',
    terms: 'deficit surplus fiscal levy audit',
    feedTopic: 'economy',
  },
  {
    names: 'job economy employment empleo economia',
    terms: 'wage employer layoff hiring unemployment factory salario desempleo despido',
    feedTopic: 'economy',
  },
  {
    names: 'business negocio comercio',
    terms: 'retailer entrepreneur storefront merchant startup',
    feedTopic: 'economy',
  },
  {
    names: 'health healthcare salud sanidad',
    terms:
      'hospital clinic doctor nurse patient medicaid nhs vaccine clinica medico paciente vacuna',
    feedTopic: 'health',
  },
  {
    names: 'environment climate energy ambiente clima',
    terms:
      'pollution recycling emission solar flooding wildlife contaminacion reciclaje inundacion',
    feedTopic: 'environment',
  },
  { names: 'park recreation parque', terms: 'playground greenway riverfront' },
  { names: 'senior aging', terms: 'elderly retiree pension pensioner medicare' },
  { names: 'farming agriculture farm agricultura', terms: 'farmer crop livestock harvest dairy' },
  { names: 'library biblioteca', terms: 'librarian' },
].map(({ names, terms, feedTopic }) => ({
  names: extractKeywords(names),
  terms: extractKeywords(`${names} ${terms}`),
  feedTopic,
}));

/** The rules cannot check list elements, so a stored topic may be of any type. */
export function listProfileTopics(profile) {
  return profile.topics.filter((topic) => typeof topic === 'string');
}

function listThemes(topic) {
  const words = extractKeywords(topic);
  return THEMES.filter(({ names }) => countSharedWords(words, names) > 0);
}

export function listFeedTopics(topics) {
  return [...new Set(topics.flatMap(listThemes).flatMap(({ feedTopic }) => feedTopic ?? []))];
}

/** Returns `isMatch(keywords, minTermCount)`: every word of `topic` is there, or enough related terms. */
export function createTopicMatcher(topic) {
  const words = extractKeywords(topic);
  const terms = new Set(listThemes(topic).flatMap((theme) => [...theme.terms]));
  return (keywords, minTermCount = 1) =>
    (words.size > 0 && countSharedWords(words, keywords) === words.size) ||
    countSharedWords(terms, keywords) >= minTermCount;
}
