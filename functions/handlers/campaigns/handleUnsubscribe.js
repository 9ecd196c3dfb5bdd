import { BRAND_KIT } from '../../domain/brand/collections.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { sendNoticePage } from '../../server/htmlResponse.js';
import { readProfile, readRecord } from '../../server/records.js';
import { storeOptOut } from '../contacts/suppressions.js';
import { parseUnsubscribeToken } from './unsubscribeToken.js';

/** Only a POST unsubscribes, because mail scanners open links. RFC 8058 forbids a redirect. */
export async function handleUnsubscribe(context, request, response) {
  const token = parseUnsubscribeToken(
    context.config,
    request.path.split('/').findLast(Boolean) ?? '',
  );
  if (token === null) {
    return sendNoticePage(request, response, {
      status: 404,
      title: 'This link isn’t complete',
      text: 'Open the unsubscribe link in the email again, or reply to the email and ask to be removed.',
    });
  }
  const { profileId, email } = token;
  const [profile, brandKit] = await Promise.all([
    readProfile(context.firestore, profileId),
    readRecord(context.firestore, profileId, BRAND_KIT, SINGLETON_ID),
  ]);
  const branding = { brandKit, siteName: profile?.display_name };
  const senderName = profile?.display_name ?? 'this sender';

  if (request.method !== 'POST') {
    return sendNoticePage(request, response, {
      ...branding,
      title: 'Unsubscribe?',
      text: `You’ll get no more emails from ${senderName}.`,
      form: { submitLabel: 'Unsubscribe' },
    });
  }
  await storeOptOut(context, { profileId, channel: 'email', address: email, source: 'link' });
  return sendNoticePage(request, response, {
    ...branding,
    title: 'You’re unsubscribed',
    text: `You’ll get no more emails from ${senderName}.`,
  });
}
