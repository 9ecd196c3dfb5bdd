import { getPreference, NOTIFICATION_PREFS } from '../../domain/notifications/collections.js';
import { sendNoticePage } from '../../server/htmlResponse.js';
import {
  buildCreateData,
  getCollectionReference,
  getProfileReference,
  parseRecord,
} from '../../server/records.js';
import { parseOptOutToken } from './optOutToken.js';

const TYPE_NAMES = {
  mention: 'mentions',
  inbox_message: 'new messages',
  campaign_result: 'campaign results',
  event_reminder: 'upcoming events',
  health_tip: 'health tips',
};
const INVALID_LINK_NOTICE = {
  status: 404,
  title: 'This link doesn’t work',
  text: 'You can change your emails in Rostrum, under Settings.',
};

function disableEmail({ firestore, clock }, { profileId, type }) {
  const reference = getCollectionReference(firestore, profileId, NOTIFICATION_PREFS).doc(type);
  return firestore.runTransaction(async (transaction) => {
    const [profile, stored] = await transaction.getAll(
      getProfileReference(firestore, profileId),
      reference,
    );
    if (!profile.exists) return;
    const values = {
      type,
      ...getPreference(type, parseRecord(NOTIFICATION_PREFS, stored)),
      email: false,
    };
    transaction.set(
      reference,
      buildCreateData(NOTIFICATION_PREFS, { id: type, profileId, now: clock.now() }, values),
    );
  });
}

/** The link in each notification email. Mail scanners open links, so only a POST changes anything. */
export async function serveEmailSettings(context, request, response) {
  const target = parseOptOutToken(context.config, request.path.split('/').at(-1));
  if (target === null) return sendNoticePage(request, response, INVALID_LINK_NOTICE);
  const typeName = TYPE_NAMES[target.type];
  const text = 'You can turn them on again in Rostrum, under Settings.';
  if (request.method !== 'POST') {
    return sendNoticePage(request, response, {
      title: `Turn off emails about ${typeName}?`,
      text,
      form: { submitLabel: 'Turn them off' },
    });
  }
  await disableEmail(context, target);
  sendNoticePage(request, response, { title: `Emails about ${typeName} are off`, text });
}
