import { convertToInstant } from '../../../functions/domain/calendar/eventTimes.js';
import { buildAudience } from '../../../functions/domain/campaigns/audience.js';
import { CAMPAIGNS, SENDER_SETTINGS } from '../../../functions/domain/campaigns/collections.js';
import {
  CONTACT_LISTS,
  CONTACT_SUMMARY,
  CONTACTS,
} from '../../../functions/domain/contacts/collections.js';
import { hasAnyConsent } from '../../../functions/domain/contacts/consent.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';
import { ROLE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { addCalendarDays, getCalendarDate } from '../../../functions/domain/time.js';
import { buildSampleContacts } from './reachContacts.js';

/** For each scope: everyone, the most active people, and one topic. */
const LISTS = {
  campaign: [
    { id: 'supporters', name: 'Supporters' },
    { id: 'volunteers', name: 'Volunteers', tag: 'Volunteer' },
    { id: 'sample-list-signs', name: 'Yard signs', tag: 'Yard sign' },
  ],
  official: [
    { id: 'office-subscribers', name: 'Office subscribers' },
    { id: 'sample-list-captains', name: 'Block captains', tag: 'Block captain' },
    { id: 'sample-list-eastside', name: 'Eastside residents', tag: 'Eastside' },
  ],
};

function buildLists(contacts, scope) {
  return LISTS[scope].map(({ tag, ...list }) => {
    const members = contacts.filter(
      ({ scopes, tags }) => scopes.includes(scope) && (!tag || tags.includes(tag)),
    );
    return { ...list, contact_ids: members.map(({ id }) => id) };
  });
}

function buildCampaigns({ profile, now }, contacts, [everyone, activePeople]) {
  const { display_name: name, time_zone: timeZone, role } = profile;
  const [scope] = ROLE_TABLE[role].scopes;
  const getInstant = (dayOffset, time) =>
    convertToInstant(addCalendarDays(getCalendarDate(now, timeZone), dayOffset), time, timeZone);
  function countRecipients(list, channel) {
    const members = contacts.filter(({ id }) => list.contact_ids.includes(id));
    return buildAudience({ contacts: members, campaign: { channel, scope }, role }).recipients
      .length;
  }
  const emailCount = countRecipients(everyone, 'email');
  const smsCount = countRecipients(activePeople, 'sms');

  return [
    {
      id: 'sample-campaign-draft',
      channel: 'email',
      list_id: activePeople.id,
      subject: 'Thursday: help keep the night bus',
      body: `Hi {first_name},\n\nThe spring budget would end the Route 12 night bus. For nurses, cooks and warehouse crews, that bus is the only way home.\n\nThe council hears public comment on Thursday. Two minutes of your story will count for more than anything I can say. Reply to this email and I’ll save you a seat.\n\nThank you,\n${name}`,
    },
    {
      id: 'sample-campaign-scheduled',
      channel: 'sms',
      list_id: activePeople.id,
      body: `Town hall tonight, 6:30 at Eastside Library. Bring a neighbor, {first_name}! - ${name}`,
      status: 'scheduled',
      scheduled_at: getInstant(1, '12:00'),
      recipient_count: smsCount,
    },
    {
      id: 'sample-campaign-sent',
      channel: 'email',
      list_id: everyone.id,
      subject: 'What I heard from you this month',
      body: `Hi {first_name},\n\nThree things came up on almost every block: rents, late buses and the crossing on Elm Street.\n\nI’m taking all three to the next budget hearing. Tell me what I missed.\n\n${name}`,
      status: 'sent',
      finished_at: getInstant(-4, '10:02'),
      recipient_count: emailCount,
      sent_count: emailCount - 2,
      failed_count: 2,
    },
    {
      id: 'sample-campaign-thanks',
      channel: 'sms',
      list_id: activePeople.id,
      body: `Thank you for a great park cleanup, {first_name}. - ${name}`,
      status: 'sent',
      finished_at: getInstant(-12, '16:30'),
      recipient_count: smsCount,
      sent_count: smsCount,
    },
  ].map((campaign) => ({ ...campaign, scope }));
}

export function buildReachSamples({ profile, now }) {
  const { scopes } = ROLE_TABLE[profile.role];
  const contacts = buildSampleContacts(now, (index) => (index % 7 < 5 ? scopes[0] : scopes.at(-1)));
  const lists = scopes.flatMap((scope) => buildLists(contacts, scope));
  const addresses = {
    campaign_postal_address: 'PO Box 312, Riverton',
    official_postal_address: 'City Hall, 1 Market Square, Riverton',
  };
  return [
    { collection: CONTACTS, records: contacts },
    { collection: CONTACT_LISTS, records: lists },
    {
      collection: CONTACT_SUMMARY,
      records: [{ id: SINGLETON_ID, consented_count: contacts.filter(hasAnyConsent).length }],
    },
    { collection: SENDER_SETTINGS, records: [{ id: SINGLETON_ID, ...addresses }] },
    { collection: CAMPAIGNS, records: buildCampaigns({ profile, now }, contacts, lists) },
  ];
}
