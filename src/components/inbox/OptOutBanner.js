import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import Banner from '../../design/Banner.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

/** Warns when the contact with the E.164 number `phone` has opted out of text messages. */
export default function OptOutBanner({ phone }) {
  const hasOptedOut = useRecords(CONTACTS).some(
    (contact) => contact.phone === phone && contact.unsubscribed_sms,
  );
  return hasOptedOut && <Banner icon="ban" message={strings.inbox.message.optedOut} />;
}
