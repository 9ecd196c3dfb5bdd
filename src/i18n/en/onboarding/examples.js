// Chosen topics become news keywords and page headings, so they follow the writer's language.

const SCHOOL_OFFICE_PATTERN = /school|educa[tc]i|escolar/i;

const AMERICAN_EXAMPLES = {
  offices: { campaign: 'City Council, Ward 3', official: 'Councilmember, Ward 3' },
  region: 'Dayton, Ohio',
  topics: [
    'Housing',
    'Schools',
    'Transit',
    'Roads',
    'Public safety',
    'Taxes',
    'Budget',
    'Jobs',
    'Small business',
    'Health',
    'Environment',
    'Parks',
    'Seniors',
    'Farming',
    'Veterans',
    'Libraries',
  ],
  schoolTopics: ['Schools', 'Teachers', 'Literacy', 'School safety', 'Special education'],
};

const BRITISH_EXAMPLES = {
  offices: { campaign: 'Headingley ward', official: 'Councillor for Headingley' },
  region: 'Leeds, West Yorkshire',
  topics: [
    'Housing',
    'Schools',
    'Transport',
    'Roads',
    'Crime',
    'Council tax',
    'Planning',
    'Jobs',
    'Local business',
    'Health',
    'Environment',
    'Parks',
    'Social care',
    'Recycling',
    'Farming',
    'Libraries',
  ],
  schoolTopics: ['Schools', 'Teachers', 'Literacy', 'Special needs'],
};

const SPANISH_EXAMPLES = {
  offices: { campaign: 'Concejo Municipal, Distrito 3', official: 'Concejal, Distrito 3' },
  region: 'Laredo, Texas',
  topics: [
    'Vivienda',
    'Escuelas',
    'Transporte',
    'Tráfico',
    'Seguridad',
    'Impuestos',
    'Presupuesto',
    'Empleo',
    'Comercio',
    'Salud',
    'Medio ambiente',
    'Parques',
    'Personas mayores',
    'Agricultura',
    'Agua',
    'Bibliotecas',
  ],
  schoolTopics: ['Escuelas', 'Maestros', 'Lectura', 'Educación especial'],
};

/** Returns the placeholders and topics in the words of the user's country and language. */
export function getLocalExamples({ country, language }) {
  if (language === 'es') return SPANISH_EXAMPLES;
  return country === 'GB' ? BRITISH_EXAMPLES : AMERICAN_EXAMPLES;
}

/** A school board's own topics come first. */
export function listSuggestedTopics({ office = '', ...locale }) {
  const { topics, schoolTopics } = getLocalExamples(locale);
  return SCHOOL_OFFICE_PATTERN.test(office) ? [...new Set([...schoolTopics, ...topics])] : topics;
}

/** Whether `topic` is a suggested topic in another language than the page locale `locale`. */
export function isForeignTopic(topic, locale) {
  const foreignExamples =
    locale === 'es' ? [AMERICAN_EXAMPLES, BRITISH_EXAMPLES] : [SPANISH_EXAMPLES];
  return foreignExamples.some(({ topics, schoolTopics }) =>
    [...topics, ...schoolTopics].includes(topic),
  );
}
