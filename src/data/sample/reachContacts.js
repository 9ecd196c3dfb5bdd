import { normalizeForSearch } from '../../../functions/domain/text.js';
import { DAY_MS } from '../../../functions/domain/time.js';

const FIRST_NAMES =
  'Aisha Andre Beatriz Ben Carmen Caleb Dolores Devon Elena Felix Grace Hassan Inès Jamal June Kenji Lucía Miles Nadia Omar Paula Quinn Renée Sam Tessa Uri Vera Walt Ximena Yusuf Zoë Alice Bruno Clara Dev Edith Farah Gus Hana Ivan Joan Kofi Lena Mateo Nell Oscar Pia Adrian Amara Arturo Bao Bernice Camille Carl Chidi Daniela Desmond Eli Emeka Esther Fatima Frank Gabriel Gloria Harold Hiro Imani Isaac Javier Josie Karim Keisha Leo Lorraine Malik Maya Mei Nico Noor Olga Pedro Rafael Ravi Ruth Sofia Stan Tariq Thea Victor Wendy Xavier Yara Zach Ann'.split(
    ' ',
  );
const LAST_NAMES =
  'Okafor Lindqvist Moreno Tran Whitlock Baptiste Castellano Dunmore Eze Fairbanks Haddad Iyer Jansen Kowalczyk Marsh Novak Ortega Pruitt Sandoval'.split(
    ' ',
  );
const TAG_INTERVALS = { Volunteer: 2, 'Yard sign': 5, Transit: 4, Eastside: 3 };
const OFFICE_TAG_INTERVALS = { 'Block captain': 2, Parks: 5, Transit: 4, Eastside: 3 };
const CONSENT_SOURCES = ['page', 'paper_form', 'in_person'];

/** @param getScope Returns the scope of the contact at an index. */
export function buildSampleContacts(now, getScope) {
  return FIRST_NAMES.map((firstName, index) => {
    const name = `${firstName} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    const isEvery = (interval) => index % interval === interval - 1;
    const scope = getScope(index);
    const tagIntervals = Object.entries(
      scope === 'official' ? OFFICE_TAG_INTERVALS : TAG_INTERVALS,
    );
    const email = isEvery(21) ? null : `${normalizeForSearch(name).replace(' ', '.')}@example.org`;
    const phone =
      email === null || index % 4 !== 1 ? `+120255501${String(index).padStart(2, '0')}` : null;
    const hasEmailConsent = email !== null && !isEvery(13);
    const hasSmsConsent = phone !== null && index % 3 !== 1;
    const record = {
      at: new Date(now.getTime() - ((index % 70) + 15) * DAY_MS).toISOString(),
      source: CONSENT_SOURCES[index % CONSENT_SOURCES.length],
      wording: '',
    };
    return {
      id: `sample-contact-${index}`,
      name,
      email,
      phone,
      scopes: [scope],
      tags: tagIntervals.filter(([, interval]) => index % interval === 0).map(([tag]) => tag),
      email_consent: hasEmailConsent,
      email_consent_record: hasEmailConsent ? record : null,
      sms_consent: hasSmsConsent,
      sms_consent_record: hasSmsConsent ? record : null,
      unsubscribed_email: email !== null && isEvery(17),
      unsubscribed_sms: phone !== null && isEvery(31),
    };
  });
}
