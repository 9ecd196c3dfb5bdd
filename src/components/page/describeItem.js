import { parseContactMethod } from '../../../functions/domain/page/contactMethods.js';
import { truncateText } from '../../../functions/domain/text.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const EXCERPT_LENGTH = 160;

export const CONTACT_ICONS = {
  email: 'mail-outline',
  phone: 'call-outline',
  website: 'globe-outline',
  address: 'location-outline',
  instagram: 'logo-instagram',
  facebook: 'logo-facebook',
  x: 'logo-x',
  bluesky: 'at-outline',
  threads: 'logo-threads',
  tiktok: 'logo-tiktok',
  youtube: 'logo-youtube',
  linkedin: 'logo-linkedin',
  whatsapp: 'logo-whatsapp',
};

function describeContact({ type, value }, country) {
  const { types, needsCheck } = strings.page.contacts;
  const method = parseContactMethod(value, { type, country });
  if (method === null) {
    return { icon: 'alert-circle-outline', tone: 'warning', title: value, subtitle: needsCheck };
  }
  return { icon: CONTACT_ICONS[method.type], title: method.label, subtitle: types[method.type] };
}

/** Returns the ListItem props for an item of the list `field`. */
export function describeItem(field, item, country) {
  if (field === 'contacts') return describeContact(item, country);
  const excerpt = truncateText(item.text, EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return {
    title: item.title.trim() || strings.page.items.untitled,
    subtitle: [item.date && formatCalendarDate(item.date), excerpt].filter(Boolean).join(' · '),
  };
}
