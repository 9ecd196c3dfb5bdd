import {
  MAX_CONTACT_COUNT,
  MAX_LIST_SIZE,
} from '../../../functions/domain/contacts/collections.js';
import { formatCount, formatNumber } from '../format.js';
import { importErrors, importFile } from './contacts/importFile.js';

const countContacts = (count) => formatCount(count, 'contact');
const countPeople = (count) => formatCount(count, 'person', 'people');

export const contacts = {
  sections: { contacts: 'Contacts', lists: 'Lists', campaigns: 'Campaigns', calendar: 'Calendar' },
  addLabels: {
    contacts: 'Add contacts',
    lists: 'Add a list',
    campaigns: 'Add a campaign',
    calendar: 'Add an event',
  },
  countContacts,
  countPeople,
  importFile,
  addMenu: {
    type: 'Add one person',
    typeHint: 'Type them in, or choose from your phone',
    import: 'Import a file',
    importHint: 'CSV, Excel or vCard',
  },
  empty: {
    title: 'No contacts yet',
    message:
      'Bring the list you already have, or add people as you meet them. Sign-ups from your page land here too.',
  },
  noResults: { title: 'Nobody matches', message: 'Try fewer letters, or turn off a filter.' },
  search: 'Search contacts',
  consentFilters: {
    email: 'Can email',
    sms: 'Can text',
    none: 'No consent',
    unsubscribed: 'Unsubscribed',
    undeliverable: 'Bad email',
  },
  export: 'Export',
  selection: {
    start: 'Select',
    all: 'Select all',
    none: 'Select none',
    count: (count) => `${formatNumber(count)} selected`,
    hint: 'Tap people to select them.',
    actions: 'Actions',
    tag: 'Add a tag',
    tagLabel: 'Tag',
    tagRequired: 'Type a tag.',
    tagged: (count) => `Tagged ${countContacts(count)}`,
    untag: (tag) => `Remove the tag “${tag}”`,
    untagged: (count) => `Tag removed from ${countContacts(count)}`,
    addToList: 'Add to a list',
    added: (count, listName) => `Added ${countPeople(count)} to ${listName}`,
    removeFromList: 'Remove from this list',
    removed: (count) => `Removed ${countPeople(count)} from the list`,
    recordConsent: 'Record consent',
    consentMessage:
      'Only for people who agreed. Anyone who unsubscribed or withdrew stays that way.',
    consentRequired: 'Turn on what they agreed to.',
    consentRecorded: (count) => `Consent recorded for ${countPeople(count)}`,
    export: 'Export as CSV',
    deleted: (count) => `${countContacts(count)} deleted`,
  },
  form: {
    newTitle: 'New contact',
    title: 'Contact',
    pick: 'Choose from your phone',
    name: 'Name',
    email: 'Email',
    phone: 'Phone',
    phoneHint: 'For another country, start with + and its code.',
    tags: 'Tags',
    tagsHint: 'Separate tags with commas.',
    addressRequired: 'Add an email or a phone number.',
    emailInvalid: 'That doesn’t look like an email address.',
    phoneInvalid: 'That doesn’t look like a phone number. Include the area code.',
    duplicate: (name) => `${name} already has this email or phone.`,
    openDuplicate: 'Open',
    undeliverable:
      'Their mail server says this address doesn’t exist, so campaigns skip it. Check the spelling.',
    clearUndeliverable: 'It’s right',
    scope: 'How do you know them?',
    officeOnly:
      'People who came through your office get no campaign messages unless they sign up for them.',
    consentHeading: 'Consent',
    consent: { email: 'Agreed to emails', sms: 'Agreed to texts' },
    consentNeedsAddress: { email: 'Add an email first', sms: 'Add a phone number first' },
    consentSource: 'How did they agree?',
    consentSources: {
      in_person: 'Told me in person',
      paper_form: 'Sign-up sheet',
      online_form: 'Online form',
      message: 'By email, text or phone',
      import: 'Imported',
      page: 'Signed up on your page',
      withdrawn: 'Withdrawn',
    },
    unsubscribed: { email: 'Unsubscribed from emails', sms: 'Opted out of texts' },
    resubscribeHints: {
      email: 'Only they can undo this, by signing up on your page.',
      sms: 'You can’t undo this for them.',
    },
    optOut: { email: 'Unsubscribe from emails', sms: 'Opt out of texts' },
    optOutMessage:
      'Use this when someone asks you to stop. You can’t undo it, and it stays even if you delete or import them again.',
    optOutConfirm: 'Unsubscribe',
    lists: 'Lists',
    exportOne: 'Export their data',
    delete: 'Delete contact',
    discard: {
      title: 'Discard changes?',
      message: 'Your changes to this contact aren’t saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
  },
  lists: {
    empty: {
      title: 'No lists yet',
      message: 'A campaign goes to a list, such as Volunteers or Ward 3 neighbors.',
    },
    missing: { title: 'This list was deleted' },
    title: 'List',
    count: (count) => formatCount(count, 'list'),
    create: 'New list',
    name: 'List name',
    nameRequired: 'Give the list a name.',
    rename: 'Rename',
    delete: 'Delete list',
    deleteHint: 'Its contacts stay',
    deleted: 'List deleted',
    summary: ({ memberCount, emailCount, smsCount }) =>
      `${countPeople(memberCount)} · ${formatNumber(emailCount)} by email · ${formatNumber(smsCount)} by text`,
    noMembers: { title: 'Nobody is on this list', message: 'Add people from your contacts.' },
    noCandidates: {
      title: 'Nobody left to add',
      message: 'All your contacts are on this list.',
    },
    addPeople: 'Add people',
    addSelected: (count) => (count === 0 ? 'Add to list' : `Add ${countPeople(count)}`),
    write: 'Write to this list',
  },
  errors: {
    ...importErrors,
    contact_limit_reached: `That would pass the limit of ${formatNumber(MAX_CONTACT_COUNT)} contacts.`,
    list_full: `A list holds up to ${formatNumber(MAX_LIST_SIZE)} people. Choose another list, or none.`,
    contacts_permission_denied:
      'Allow contacts for Rostrum in your phone’s settings, or type the contact in.',
  },
};
