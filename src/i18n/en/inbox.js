import { formatCount, formatNumber } from '../format.js';

export const inbox = {
  title: 'Inbox',
  titleWithCount: (count) => (count > 0 ? `Inbox ${formatNumber(count)}` : 'Inbox'),
  search: 'Search messages',
  unknownSender: 'No name',
  statuses: { open: 'Open', waiting: 'Waiting', replied: 'Replied', closed: 'Closed' },
  sources: {
    page: 'From your page',
    volunteer: 'New volunteer',
    sms: 'Text message',
    phone: 'By phone',
    door: 'At the door',
    other: 'Another way',
  },
  oldestOpen: (count, age) =>
    count === 1
      ? `1 message needs an answer. It arrived ${age}.`
      : `${formatNumber(count)} messages need an answer. The oldest arrived ${age}.`,
  dueFollowUps: (count) => `${formatCount(count, 'follow-up is', 'follow-ups are')} due.`,
  show: 'Show',
  due: 'Due',
  empty: {
    open: {
      title: 'Nothing to answer',
      message:
        'Messages from your page arrive here. Add the ones you take by phone or at the door.',
    },
    waiting: {
      title: 'Nothing to follow up',
      message: 'Mark a message as Waiting, and Home reminds you on the day you choose.',
    },
    replied: { title: 'No replies yet', message: 'Messages you’ve answered are kept here.' },
    closed: { title: 'Nothing closed yet', message: 'Close a message when it’s settled.' },
  },
  noResults: { title: 'No messages match', message: 'Try a name, a street or fewer words.' },
  message: {
    title: 'Message',
    missing: {
      title: 'This message isn’t here',
      message: 'It may still be on its way to this phone, or it was deleted.',
    },
    openInbox: 'Open the inbox',
    status: 'Status',
    followUpDate: 'Follow up on',
    followUpHint: 'Home reminds you on this day.',
    notes: 'Private notes',
    notesHint: 'Only you see these. They never go to the sender or the assistant.',
    call: 'Call',
    text: 'Text',
    copy: 'Copy message',
    edit: 'Edit request',
    block: 'Block sender',
    unblock: 'Unblock',
    blocked: 'Sender blocked',
    blockedNotice: 'You blocked this sender. New messages from them are discarded.',
    optedOut: 'They opted out of your texts.',
    delete: 'Delete message',
    deleted: 'Message deleted',
  },
  reply: {
    label: 'Your reply',
    placeholder: 'Write your answer, or let the assistant draft it from your positions.',
    replyTo: (address) => `They’ll see ${address} as your address, and their answer goes there.`,
    noEmail: 'There’s no email address for this person. Answer another way, then mark it Replied.',
    placeholderLeft: (text) => `Fill in ${text} before you send.`,
    solicitation: (text) => `An official reply can’t ask for votes or money: “${text}”`,
    send: 'Send reply',
    sent: 'Reply sent',
    alreadySent: 'That reply was already sent, so it wasn’t sent again.',
    unconfirmed: 'The mail server didn’t confirm this reply. It may have arrived.',
    sentAt: (time) => `You · ${time}`,
    statuses: { sent: 'Sent', unconfirmed: 'Not confirmed' },
  },
  request: {
    add: 'Add a request',
    source: 'How it reached you',
    scope: 'File it under',
    text: 'What they asked',
    textRequired: 'Write down what they asked.',
    name: 'Name',
    email: 'Email (optional)',
    emailHint: 'Lets you reply from here. It won’t join any mailing list.',
    emailInvalid: 'Enter an address like name@example.org.',
    phone: 'Phone (optional)',
    phoneInvalid: 'Enter the whole number, with its area code.',
    saved: 'Request saved',
    discard: {
      title: 'Discard what you typed?',
      message: 'It hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
  },
  blockedSenders: {
    title: 'Blocked senders',
    unblockAddress: (address) => `Unblock ${address}`,
    unblocked: 'Sender unblocked',
    empty: {
      title: 'No one is blocked',
      message: 'To block someone, open their message and use its menu.',
    },
  },
  errors: {
    message_missing: 'This message was deleted.',
    reply_address_missing: 'This message has no email address to reply to.',
    reply_limit_reached: ({ max_count }) =>
      `A message can have ${formatNumber(max_count)} replies. Continue from your own email.`,
    reply_solicits: 'An official reply can’t ask for votes or money.',
    reply_failed: ({ reason }) =>
      reason === 'address_rejected'
        ? 'That email address was refused, so your reply wasn’t sent.'
        : 'The email wasn’t sent. Your reply is still here, so you can try again.',
  },
};
