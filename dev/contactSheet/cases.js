// The brand kits, names and photos with which the contact sheets and the layout tests try every template.

import { getInitials } from '../../functions/domain/brand/getInitials.js';
import { collectDesignFacts } from '../../functions/domain/designs/collectDesignFacts.js';
import { hasPhotoFrame, listTemplates } from '../../functions/domain/designs/templates/index.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { fillTemplate } from '../../src/data/fillTemplate.js';
import { PORTRAIT_JPEGS, PORTRAIT_SIDE } from '../../src/data/sample/portraits.js';
import { buildSampleProfile } from '../../src/data/sample/profile.js';

const NOW = new Date('2027-03-18T15:00:00Z');
const PAGE_URL = 'https://example.org/p/dana-reyes';
const PHOTO = {
  uri: `data:image/jpeg;base64,${PORTRAIT_JPEGS.candidate}`,
  width: PORTRAIT_SIDE,
  height: PORTRAIT_SIDE,
};
const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 20"><circle cx="10" cy="10" r="9" fill="#B8453A"/><path d="M23 3h16v4H23zM23 9h12v3H23zM23 14h14v3H23z" fill="#333"/></svg>';
const LOGO = { uri: `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`, width: 40, height: 20 };

export const BRAND_KITS = {
  'two-colour': { colors: ['#1D3461', '#F2B544'], font: 'nunito' },
  dark: { colors: ['#101820', '#7A1F3D', '#1F4E5F', '#3B2F63'], font: 'montserrat' },
  pale: { colors: ['#CFE8F3', '#FBE0C3', '#D9EFD2'], font: 'lora' },
};

const PEOPLE = {
  short: {
    profile: {},
    headline: 'People who work nights deserve a way home.',
    positionTitles: ['Safe streets', 'Fair rents', 'Buses that run late'],
    event: { title: 'Town hall', location: 'Eastside Library' },
    disclaimer: 'Paid for by Friends of Dana Reyes',
    logo: null,
  },
  long: {
    profile: {
      display_name: 'Alexandria Montgomery-Featherstonehaughs',
      office: 'Upper Riverton and Westmoreland County Council',
      country: 'GB',
    },
    headline:
      'Every family in this county deserves a warm home, a good school and a bus that turns up when the timetable says it will.',
    positionTitles: [
      'A safe crossing outside every primary school in the county',
      'Repair the roads',
      'Keep every branch library open on evenings and Saturdays',
    ],
    event: {
      title: 'Public meeting on the future of the Route 12 night bus',
      location: 'Westmoreland Memorial Community Centre, 1200 Riverside Avenue',
    },
    disclaimer:
      'Promoted by Sam Ortiz of 12 Mill Lane, Riverton RV1 2AB on behalf of Alexandria Montgomery-Featherstonehaughs of 4 High Street, Riverton RV1 9ZZ',
    logo: LOGO,
  },
  spanish: {
    profile: { display_name: 'Marisol Ibáñez Peña', office: 'Alcaldesa', language: 'es' },
    headline: 'Quien trabaja de noche merece un autobús de vuelta a casa.',
    positionTitles: ['Calles seguras', 'Alquileres justos', 'Autobuses hasta tarde'],
    event: { title: 'Reunión vecinal', location: 'Biblioteca del Este' },
    disclaimer: 'Pagado por Amigos de Marisol Ibáñez',
    logo: LOGO,
  },
};

export const CONTENT_CASES = Object.keys(PEOPLE).flatMap((personId) =>
  [true, false].map((hasPhoto) => ({ personId, hasPhoto })),
);

function collectFacts(person) {
  const profile = { ...buildSampleProfile('candidate', NOW), ...person.profile };
  const page = {
    ...PUBLIC_PAGE.defaults,
    status: 'published',
    published_url: PAGE_URL,
    headline: person.headline,
    positions: person.positionTitles.map((title) => ({
      id: title,
      title,
      text: person.headline,
      status: 'delivered',
    })),
    contacts: [
      { id: 'phone', type: 'phone', value: '+1 202 555 0142' },
      { id: 'email', type: 'email', value: 'hello@example.org' },
    ],
  };
  const event = {
    ...person.event,
    type: 'office_hours',
    scope: 'campaign',
    is_public: true,
    starts_at: '2027-03-25T22:30:00.000Z',
    time_zone: profile.time_zone,
  };
  return collectDesignFacts({ profile, page, events: [event], scope: 'campaign', now: NOW });
}

/** Returns buildScene's `{ design, resources }` for each template of `format`. */
export function buildTemplateCases({ format, brandKit, personId, hasPhoto }) {
  const person = PEOPLE[personId];
  const facts = collectFacts(person);
  const resources = {
    brandKit,
    logo: person.logo,
    initials: getInitials(facts.name),
    disclaimer: person.disclaimer,
    pageUrl: PAGE_URL,
    locale: facts.locale,
  };
  return listTemplates({ format, scope: 'campaign' }).map((template) => ({
    design: fillTemplate({ templateId: template.id, format, facts }),
    resources: { ...resources, photo: hasPhoto && hasPhotoFrame(template) ? PHOTO : null },
  }));
}
