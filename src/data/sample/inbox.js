import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { ROLE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { addCalendarDays, getCalendarDate, HOUR_MS } from '../../../functions/domain/time.js';

const REPLY_DELAY_HOURS = 5;

const MESSAGES_BY_SCOPE = {
  campaign: [
    {
      hoursAgo: 50,
      received: {
        source: 'page',
        name: 'Tomás Okafor',
        email: 'tomas.okafor@example.org',
        text: 'I finish work at the hospital at 11:30 at night, and Route 12 is my only way home. What would you do to keep it running?',
      },
    },
    {
      hoursAgo: 3,
      received: {
        source: 'volunteer',
        name: 'June Whitaker',
        email: 'june.whitaker@example.org',
        phone: '+12025550117',
        text: 'I can knock on doors on Saturdays and put up a yard sign.',
      },
    },
    {
      hoursAgo: 120,
      status: 'waiting',
      followUpDayOffset: 0,
      notes: 'Ask the tenants’ association for a date, then call back.',
      entered: {
        source: 'door',
        name: 'Walter Kim',
        phone: '+12025550131',
        text: 'Would like a meeting with the renters in his building before the election.',
      },
    },
    {
      hoursAgo: 170,
      status: 'replied',
      replyText:
        'Thank you for asking. Yes, I’d be glad to come. Send me the date and I’ll be there.',
      received: {
        source: 'page',
        name: 'Amara Lindqvist',
        email: 'amara.lindqvist@example.org',
        text: 'Our parents’ group is inviting every candidate to a short Q&A. Would you join us?',
      },
    },
  ],
  official: [
    {
      hoursAgo: 76,
      received: {
        source: 'page',
        name: 'Ruth Castellano',
        email: 'ruth.castellano@example.org',
        text: 'The streetlight at Mill Road and Third has been out for two weeks. It’s very dark at the bus stop. Who can fix it?',
      },
    },
    {
      hoursAgo: 20,
      received: {
        source: 'page',
        name: 'Devon Achebe',
        email: 'devon.achebe@example.org',
        text: 'Is there any news on Sunday hours at the Eastside library? It’s the only day I can take my kids.',
      },
    },
    {
      hoursAgo: 190,
      status: 'waiting',
      followUpDayOffset: 0,
      notes: 'Public Works ticket 4471. They promised a visit this week.',
      entered: {
        source: 'phone',
        name: 'Harold Nguyen',
        phone: '+12025550126',
        text: 'The storm drain on Alder Lane is blocked, and the sidewalk floods when it rains.',
      },
    },
    {
      hoursAgo: 215,
      status: 'replied',
      replyText:
        'Thank you for writing. Anyone can speak for three minutes. Sign in with the clerk before the meeting starts.',
      received: {
        source: 'page',
        name: 'Ingrid Salazar',
        email: 'ingrid.salazar@example.org',
        text: 'How do I sign up to speak at the budget hearing?',
      },
    },
    {
      hoursAgo: 460,
      status: 'closed',
      notes: 'Parks replaced the swing the same week.',
      entered: {
        source: 'door',
        name: 'Leon Abbott',
        text: 'One of the swings in Garfield Park has a broken chain.',
      },
    },
  ],
};

export function buildInboxSamples({ profile, now }) {
  const today = getCalendarDate(now, profile.time_zone);
  const getPastInstant = (hourCount) => new Date(now - hourCount * HOUR_MS).toISOString();

  function buildMessage({ hoursAgo, followUpDayOffset, replyText, ...values }) {
    const message = { ...values, created_at: getPastInstant(hoursAgo) };
    if (values.status === 'waiting') {
      message.follow_up_date = addCalendarDays(today, followUpDayOffset);
    }
    if (replyText) {
      const sentAt = getPastInstant(hoursAgo - REPLY_DELAY_HOURS);
      message.replies = [
        {
          id: 'reply',
          text: replyText,
          to: values.received.email,
          sent_at: sentAt,
          status: 'sent',
        },
      ];
    }
    return message;
  }

  const records = ROLE_TABLE[profile.role].scopes.flatMap((scope) =>
    MESSAGES_BY_SCOPE[scope].map((message, index) =>
      buildMessage({ ...message, id: `sample-${scope}-message-${index}`, scope }),
    ),
  );
  return [{ collection: INBOX_MESSAGES, records }];
}
