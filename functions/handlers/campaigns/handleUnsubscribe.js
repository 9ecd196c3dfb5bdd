import { BRAND_KIT } from '../../domain/brand/collections.js';
import { getCampaignLocale, getSupporterStrings } from '../../domain/campaigns/supporterStrings.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { sendNoticePage } from '../../server/htmlResponse.js';
import { readProfile, readRecord } from '../../server/records.js';
import { storeOptOut } from '../contacts/suppressions.js';
import { parseUnsubscribeToken } from './unsubscribeToken.js';

const getBrowserLocale = (request) => request.acceptsLanguages('en-US', 'es') || 'en-US';

function sendInvalidLinkPage(request, response) {
  const locale = getBrowserLocale(request);
  const { invalidTitle: title, invalidText: text } = getSupporterStrings(locale).unsubscribe;
  sendNoticePage(request, response, { status: 404, locale, title, text });
}

/** Only a POST unsubscribes, because mail scanners open links. RFC 8058 forbids a redirect. */
export async function handleUnsubscribe(context, request, response) {
  const token = parseUnsubscribeToken(
    context.config,
    request.path.split('/').findLast(Boolean) ?? '',
  );
  if (token === null) return sendInvalidLinkPage(request, response);
  const { profileId, email } = token;
  const [profile, brandKit] = await Promise.all([
    readProfile(context.firestore, profileId),
    readRecord(context.firestore, profileId, BRAND_KIT, SINGLETON_ID),
  ]);
  const locale = profile ? getCampaignLocale(profile) : getBrowserLocale(request);
  const strings = getSupporterStrings(locale).unsubscribe;
  const siteName = profile?.display_name;
  const notice = { locale, brandKit, siteName, text: strings.text(siteName) };

  if (request.method !== 'POST') {
    const form = { submitLabel: strings.action };
    return sendNoticePage(request, response, { ...notice, title: strings.title, form });
  }
  await storeOptOut(context, { profileId, channel: 'email', address: email, source: 'link' });
  return sendNoticePage(request, response, { ...notice, title: strings.doneTitle });
}
