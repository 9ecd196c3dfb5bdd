import { formatCalendarDate, formatCount, formatInstant, formatNumber } from '../format.js';

const NO_CHARGE = 'No credit was used.';

export const common = {
  appName: 'Rostrum',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  chooseDate: 'Choose a date',
  chooseTime: 'Choose a time',
  clearField: (label) => `Clear ${label}`,
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  copied: 'Copied',
  copy: 'Copy',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  duplicate: 'Duplicate',
  edit: 'Edit',
  loading: 'Loading',
  moreActions: (title) => `More actions for ${title}`,
  noMatches: 'Nothing matches. Try fewer letters.',
  remove: 'Remove',
  save: 'Save',
  search: 'Search',
  searchForMore: (count) => `Search to find ${formatNumber(count)} more.`,
  share: 'Share',
  textTooLong: (maxLength) =>
    `That would pass the limit of ${formatNumber(maxLength)} characters, so it wasn’t added.`,
  tryAgain: 'Try again',
  undo: 'Undo',
  withCredits: (label, creditCount) => `${label} · ${formatCount(creditCount, 'credit')}`,
  tabs: { Home: 'Home', Create: 'Create', News: 'News', Page: 'Page', Reach: 'Reach' },
  elapsed: {
    justNow: 'just now',
    minutesAgo: (count) => `${count} min ago`,
    hoursAgo: (count) => `${count} h ago`,
    daysAgo: (count) => `${formatCount(count, 'day')} ago`,
  },
  sync: {
    saved: 'Saved',
    syncing: 'Syncing',
    offline: 'Offline',
    unsynced: 'Saved on phone',
    unsaved: 'Not saved',
    offlineMessage: 'You’re offline. Changes will sync later.',
    rejectedMessage: (count) =>
      `${formatCount(count, 'change')} couldn’t be synced and ${count === 1 ? 'is' : 'are'} only on this phone.`,
    unreachableMessage: 'Can’t reach Rostrum. Showing what’s on this phone.',
    corruptMessage: 'Data on this phone was damaged. Synced work is safe; check recent edits.',
    corruptTrialMessage: 'Some of the trial’s data was damaged and couldn’t be opened.',
    clockMessage: 'This phone’s date or time is wrong. Correct it in the phone’s settings.',
  },
  offlineReasons: {
    ai: 'You’re offline. The assistant needs a connection, but you can keep writing.',
    send: 'You’re offline. Sending needs a connection.',
    publish: 'You’re offline. Publishing needs a connection.',
    server: 'You’re offline. This needs a connection.',
  },
  consent: {
    title: 'Use the assistant?',
    message: (providerName) =>
      `To write for you, Rostrum sends your request, your writing samples, your profile and your public page to an AI model run by ${providerName}.`,
    details:
      'Your contacts and private notes are never sent. Nothing is published until you review it. You can turn this off in Settings.',
    allow: 'Allow',
    decline: 'Not now',
  },
  signUp: {
    title: 'Sign up to do this',
    message:
      'You’re trying Rostrum, so nothing leaves this phone. An account lets you do it for real.',
    confirm: 'Sign up',
    decline: 'Keep exploring',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved work is safe. Try again to reopen Rostrum.',
  },
  loadFailedTitle: 'Couldn’t open this',
  errors: {
    unexpected: 'Something went wrong. Try again.',
    offline: 'You’re offline. Try again when you’re connected.',
    server_unreachable: 'We couldn’t reach Rostrum. Check your connection and try again.',
    unauthenticated: 'Your sign-in has expired. Sign in again.',
    account_missing: 'This account no longer exists.',
    account_disabled: 'This account has been disabled.',
    sign_up_required: 'Sign up to do this',
    invalid_input: 'Something in that wasn’t valid. Check it and try again.',
    invalid_field: ({ max_size }) =>
      max_size
        ? `That’s over the limit of ${formatNumber(max_size)}.`
        : 'That value can’t be saved.',
    rate_limited: ({ retry_at }) =>
      `Too many tries. Try again after ${formatInstant(retry_at, 'time')}.`,
    write_rejected: 'That change wasn’t accepted. It’s still on this phone.',
    storage_failed: 'Changes couldn’t be saved. Free up space and keep Rostrum open.',
    storage_unreadable: 'Rostrum couldn’t read its data on this phone. Nothing was erased.',
    record_too_large: 'Changes couldn’t be saved: this has grown too large. Shorten it.',
    file_write_failed: 'That couldn’t be saved. Free up space on this phone and try again.',
    clock_wrong:
      'This phone’s date or time is wrong. Correct it in the phone’s settings, then try again.',
    mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
    mail_failed: 'We couldn’t send the email. Check the address and try again.',
    credits_exhausted: ({ reset_date }) =>
      `Credits used up, reset on ${formatCalendarDate(reset_date)}`,
    credits_insufficient: ({ remaining, reset_date }) =>
      `You have ${formatCount(remaining, 'credit')} left until ${formatCalendarDate(reset_date)}.`,
    consent_required: 'Allow the assistant before using it.',
    model_unconfigured: 'The assistant is unavailable. You can still write it yourself.',
    model_unavailable: `The assistant couldn’t be reached. ${NO_CHARGE}`,
    model_timeout: `The assistant took too long. ${NO_CHARGE}`,
    model_refused: `The assistant declined to write this. Try other words. ${NO_CHARGE}`,
    model_truncated: `The assistant’s reply was cut off. ${NO_CHARGE}`,
    model_empty: `The assistant’s reply was empty. ${NO_CHARGE}`,
  },
};
