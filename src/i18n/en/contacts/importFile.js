import {
  MAX_CONTACT_COUNT,
  MAX_CONTACT_FILE_BYTES,
  MAX_UNPACKED_FILE_BYTES,
} from '../../../../functions/domain/contacts/collections.js';
import { MAX_COLUMN_COUNT } from '../../../../functions/domain/contacts/columnRoles.js';
import { formatCount, formatNumber } from '../../format.js';

const formatMegabytes = (byteCount) => `${formatNumber(byteCount / 1_000_000)} MB`;

export const importFile = {
  title: 'Import contacts',
  introTitle: 'Bring the list you already have',
  introMessage:
    'Use a CSV, Excel or vCard file, such as an export from Google, Outlook, Mailchimp, NationBuilder or NGP VAN.',
  introPoints: ['You see a preview first', 'Nobody is added twice', 'Unsubscribes are kept'],
  failedTitle: 'Nothing was imported',
  chooseFile: 'Choose a file',
  changeFile: 'Choose another file',
  reading: 'Reading your file',
  sheet: 'Sheet',
  rowCount: (count) => formatCount(count, 'row'),
  previewHeading: 'What will happen',
  groups: {
    new: { title: 'New', subtitle: 'Will be added' },
    merged: { title: 'Merged', subtitle: 'Already here, or repeated in the file' },
    incomplete: { title: 'Partly readable', subtitle: 'Added without one bad email or phone' },
    rejected: { title: 'Rejected', subtitle: 'No usable email or phone' },
  },
  rowTitle: (rowNumber, name) => `Row ${rowNumber}${name ? ` · ${name}` : ''}`,
  rowProblems: {
    no_address: () => 'No email or phone',
    invalid_email: (value) => `“${value}” isn’t an email address`,
    invalid_phone: (value) => `“${value}” isn’t a phone number`,
  },
  moreRows: (count) => `${formatCount(count, 'more row')} in the file.`,
  optedOut: (count) =>
    `${formatCount(count, 'person has', 'people have')} unsubscribed and will stay that way.`,
  columnsHeading: 'Columns',
  columnName: (number) => `Column ${number}`,
  showColumns: (count) => `Show ${formatCount(count, 'unused column')}`,
  columnRoles: {
    ignored: 'Don’t import',
    name: 'Full name',
    first_name: 'First name',
    last_name: 'Last name',
    second_last_name: 'Second last name',
    email: 'Email',
    mobile: 'Mobile phone',
    phone: 'Phone',
    phone_label: 'Phone type',
    tags: 'Tags',
    scopes: 'Audience',
    email_consent: 'Agreed to emails',
    sms_consent: 'Agreed to texts',
    all_consent: 'Agreed to be contacted',
    email_opt_out: 'Email opt-out',
    sms_opt_out: 'Text opt-out',
    all_opt_out: 'Do not contact',
    email_status: 'Email status',
    sms_status: 'Text status',
  },
  consentDetailRole: 'Consent record',
  consentHeading: 'What consent do you hold?',
  consentHint:
    'Leave these off if you aren’t sure. People are still added, but no campaign goes to them.',
  consentStatements: { email: 'They agreed to my emails', sms: 'They agreed to my texts' },
  consentColumnHint: 'Only rows marked yes in the file',
  consentWording: 'How did they agree?',
  consentWordingPlaceholder: 'Sign-up sheet at the March town hall',
  consentWordingRequired: 'Say how they agreed. It’s kept as your record of consent.',
  list: 'Add them to a list',
  noList: 'No list',
  newList: (name) => `New list: ${name}`,
  defaultListName: 'Imported',
  nothingToImport: 'No row has a usable email or phone. Check the columns.',
  submit: (count) => `Import ${formatCount(count, 'contact')}`,
  importing: 'Importing',
  progress: (count, totalCount) => `Imported ${formatNumber(count)} of ${formatNumber(totalCount)}`,
  doneTitle: (count) =>
    count === 0 ? 'Everyone was already here' : `${formatCount(count, 'contact')} added`,
  doneMessage: ({ merged_count, rejected_count }) =>
    `${formatNumber(merged_count)} merged · ${formatNumber(rejected_count)} rejected`,
  noConsent: (count) =>
    `${formatCount(count, 'person', 'people')} can’t get a campaign yet. If they agreed, select them in Contacts and choose Record consent.`,
  seeContacts: 'See contacts',
};

export const importErrors = {
  contact_file_too_large: `That file is over ${formatMegabytes(MAX_CONTACT_FILE_BYTES)}. Remove columns you don’t need, or split it.`,
  contact_file_unpacked_too_large: `That workbook holds over ${formatMegabytes(MAX_UNPACKED_FILE_BYTES)}. Save the contacts sheet as CSV.`,
  contact_file_too_long: `That file has over ${formatNumber(MAX_CONTACT_COUNT)} rows, the most an account can hold.`,
  contact_file_too_wide: `That file has over ${formatNumber(MAX_COLUMN_COUNT)} columns. Remove the ones you don’t need.`,
  contact_file_empty: 'That file is empty.',
  contact_file_unreadable:
    'We couldn’t read that file. Save it as CSV UTF-8, Excel (.xlsx, with no password) or vCard and try again.',
  contact_file_quote_unclosed: ({ row_number }) =>
    `Row ${row_number} has a quotation mark that’s never closed. Remove it and try again.`,
  import_interrupted:
    'A contact changed during the import. Import again to finish. Nobody is added twice.',
};
