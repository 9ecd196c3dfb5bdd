import { formatClockTime, formatCount, formatNumber } from '../format.js';

const countPeople = (count) => formatCount(count, 'person', 'people');
const MESSAGE_NOUNS = { email: 'email', sms: 'text' };
const SMS_UNCONFIGURED =
  'Texting isn’t set up for your account yet. Ask support for a sender number, or send an email.';

const BLOCKERS = {
  list_missing: () => 'Choose a list to send to.',
  list_empty: () => 'This list is empty. Add people to it first.',
  no_recipients: () => 'Nobody on this list can get this message.',
  over_daily_limit: ({ limit }) =>
    `This list is over your limit of ${formatNumber(limit)} a day. Split it, or ask support to raise the limit.`,
  body_missing: () => 'Write your message.',
  subject_missing: () => 'Add a subject.',
  placeholder: ({ text }) => `Fill in or remove ${text}.`,
  fallback_missing: () => 'Say what to call people with no first name.',
  solicitation: ({ text }) => `An official message can’t ask for votes or money. Remove “${text}”.`,
  office_ended: () => 'This was written for an office you no longer hold. Start a new campaign.',
  postal_address_missing: () => 'Add your postal address. It goes at the bottom of every email.',
  disclaimer_incomplete: () => 'Your disclaimer has a gap in brackets. Finish it first.',
  sms_unconfigured: () => SMS_UNCONFIGURED,
  sms_too_long: ({ limit }) => `This text is over ${limit} segments. Shorten it.`,
};
const describeBlocker = (blocker) => BLOCKERS[blocker.code](blocker);

const SHARED_REASONS = {
  office_ended: 'You no longer hold this office',
  unsubscribed: 'Unsubscribed',
  other_scope: 'Kept apart: official and campaign',
  deleted: 'Contact was deleted',
  stopped: 'You stopped the campaign',
  sender_rejected: 'Rostrum’s sender was refused. Contact support',
  message_rejected: 'The message was refused',
  server_busy: 'Server still busy after 3 tries',
  server_unreachable: 'No connection after 3 tries',
  connection_lost: 'The connection dropped mid-send',
  interrupted: 'Sending was interrupted',
};

export const campaigns = {
  describeBlocker,
  channels: { email: 'Email', sms: 'Text message' },
  titles: { email: 'Email campaign', sms: 'Text campaign' },
  title: 'Campaign',
  untitled: 'Untitled campaign',
  create: 'New campaign',
  deleted: 'Campaign deleted',
  missing: { title: 'This campaign isn’t here', message: 'It may have been deleted.' },
  empty: {
    title: 'No campaigns yet',
    message: 'Send an email or a text to the people who asked to hear from you.',
  },
  groups: {
    sending: 'Sending',
    scheduled: 'Scheduled',
    draft: 'Drafts',
    failed: 'Failed',
    sent: 'Sent',
  },
  reasons: {
    email: {
      ...SHARED_REASONS,
      no_consent: 'No consent to email',
      no_address: 'No email address',
      duplicate: 'Shares an email address',
      address_changed: 'Email address changed',
      address_rejected: 'The address was refused',
      address_unknown: 'No such address. Correct it, then send again',
      undeliverable: 'Bad email address',
    },
    sms: {
      ...SHARED_REASONS,
      no_consent: 'No consent to texts',
      no_address: 'No phone number',
      duplicate: 'Shares a phone number',
      address_changed: 'Phone number changed',
      address_rejected: 'The number was refused',
      too_long: 'Too long with this name',
    },
  },
  item: {
    noList: 'No list',
    held: 'Not sent',
    edited: (elapsed) => `edited ${elapsed}`,
    sentCount: (count, totalCount) => `${formatNumber(count)} of ${formatNumber(totalCount)} sent`,
  },
  holdReasons: {
    overdue:
      'This wasn’t sent: it was over six hours late. Check that it still makes sense, then send it.',
    daily_limit: 'This wasn’t sent: it would have passed your daily limit.',
    no_recipients: 'This wasn’t sent: nobody on the list could get it.',
  },
  deleteSent: {
    title: 'Delete this campaign?',
    message: 'Its report is deleted for good. Unsubscribe links in it keep working.',
  },
  composer: {
    scope: 'From',
    officialHint: 'An official message can’t ask for votes or money.',
    list: 'To',
    createList: 'Make a list',
    noLists: 'A campaign goes to a list, and you have none yet.',
    emptyList: 'Nobody is on this list yet.',
    exclusion: (reason, count) => `${reason}: ${countPeople(count)}.`,
    openList: 'Open list',
    audience: (count, totalCount) =>
      `${formatNumber(count)} of ${countPeople(totalCount)} can get this.`,
    subject: 'Subject',
    body: 'Message',
    bodyPlaceholder: 'What do you want people to know or do?',
    insertName: 'First name',
    insertNameLabel: 'Insert each person’s first name',
    fallback: 'If there’s no first name, say',
    postalAddress: 'Your postal address',
    postalAddressHint: 'Shown at the bottom of every email. A PO box is fine.',
    disclaimer: 'Disclaimer',
    segments: ({ segmentCount, length, limit }) =>
      `${formatCount(segmentCount, 'segment')} · ${formatNumber(length)} / ${formatNumber(limit)}`,
    segmentsHint: (optOutText, name) =>
      `Counts “${optOutText}”${name ? ` and the longest name, ${name}` : ''}.`,
    unicodeHint: 'Emoji and some accents make segments shorter.',
    preview: 'Preview',
    send: 'Send',
  },
  preview: {
    addressLine: (sender, name) => `From ${sender} to ${name || 'someone with no name'}`,
    label: 'Email preview',
  },
  test: {
    action: 'Send me a test',
    sent: (address) => `Test sent to ${address}`,
    changePhone: 'Change your test number',
    phoneTitle: 'Confirm your number',
    phoneMessage: 'Tests go only to your own phone. We’ll text you a code.',
    phone: 'Your mobile number',
    sendCode: 'Text me a code',
    code: 'Code',
    codeRequired: 'Enter the code from the text.',
    codeMessage: (phone) => `Enter the code we texted to ${phone}.`,
    confirm: 'Confirm and send test',
    restart: 'Get a new code',
  },
  confirmation: {
    title: (count) => `Send to ${countPeople(count)}?`,
    share: 'Share of the list that gets it',
    excluded: (count) => `${formatNumber(count)} won’t get it`,
    included: {
      email: 'Unsubscribe link and disclaimer are included',
      sms: 'Opt-out text is included',
    },
    tested: (elapsed) => `You sent yourself a test ${elapsed}`,
    testOutdated: 'You’ve changed it since your last test',
    untested: 'You haven’t sent yourself a test',
    dailyLimit: (channel, { remaining_count, daily_limit }) =>
      `${formatNumber(remaining_count)} of ${formatCount(daily_limit, MESSAGE_NOUNS[channel])} left today`,
    overRemaining: 'That’s more than you have left today. Schedule it for another day.',
    smsHours: ({ start, end }) =>
      `Texts go out from ${formatClockTime(start)} to ${formatClockTime(end)}`,
    smsDelay: (hoursText, time) => `${hoursText}, so this waits until ${time}`,
    schedule: 'Schedule',
    sendNow: 'Send now',
    sendAt: (time) => `Send at ${time}`,
    date: 'Date',
    time: 'Time',
    timeZoneHint: (timeZone) =>
      `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time. It goes to whoever is on the list then.`,
    confirmSchedule: 'Schedule it',
  },
  report: {
    statuses: {
      scheduled: 'Scheduled',
      sending: 'Sending',
      stopping: 'Stopping',
      stopped: 'Stopped',
      sent: 'Sent',
      failed: 'Failed',
    },
    listLine: (listName) => `To ${listName}`,
    recipients: (count) => `About ${countPeople(count)}`,
    sentOf: (totalCount) => `of ${formatNumber(totalCount)} sent`,
    progress: 'Sending progress',
    resumes: (time) => `The rest go out from ${time}.`,
    background: 'You can close Rostrum. Sending carries on.',
    failedMessage: 'More than half of the messages failed.',
    problemsHeading: 'The rest',
    problems: {
      failed: { title: 'Failed', subtitle: 'Didn’t go out' },
      unconfirmed: { title: 'Unconfirmed', subtitle: 'May have arrived, so not sent again' },
      skipped: { title: 'Skipped', subtitle: 'Opted out or changed before their turn' },
      stopped: { title: 'Not sent', subtitle: 'You stopped the campaign' },
    },
    messageHeading: 'Message',
    unschedule: 'Cancel schedule and edit',
    alreadyStarted: 'It had already started, so it was stopped.',
    stop: 'Stop sending',
    resend: {
      failed: (count) => `Send again to the ${formatNumber(count)} that failed`,
      stopped: (count) => `Send to the remaining ${formatNumber(count)}`,
    },
    resendMessage: 'Nobody who already got it will get it again.',
    deletedContact: 'Deleted contact',
    showMore: 'Show more',
    nobody: { title: 'Nobody here' },
  },
  errors: {
    campaign_missing: 'This campaign hasn’t synced or was deleted.',
    campaign_changed: 'The message or its list just changed. Check the new numbers and send again.',
    campaign_blocked: ({ blocker }) => describeBlocker(blocker),
    daily_limit_reached: ({ remaining_count }) =>
      `You can send ${formatNumber(remaining_count)} more today. Try again tomorrow.`,
    schedule_in_past: 'Choose a time in the future.',
    schedule_too_far: 'Choose a time within a year.',
    sms_unconfigured: SMS_UNCONFIGURED,
    sms_failed: 'We couldn’t text that number. Check it and try again.',
    phone_unconfirmed: 'Confirm your phone number first.',
    test_failed: 'The test couldn’t be sent. Try again in a minute.',
  },
};
