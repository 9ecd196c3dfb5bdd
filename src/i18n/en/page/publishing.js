import {
  MAX_PAGE_BYTES,
  MAX_VERSION_COUNT,
} from '../../../../functions/domain/page/publication.js';
import { truncateText } from '../../../../functions/domain/text.js';
import { formatCount, formatNumber } from '../../format.js';

const EXCERPT_LENGTH = 40;

export const publishing = {
  preview: {
    title: 'Preview',
    label: 'Preview of your page',
    imageMissing: 'An image isn’t on this phone yet, so the preview leaves it out.',
  },
  review: {
    title: 'Ready to publish?',
    changes: 'What changes',
    firstChanges: 'What goes public',
    noChanges: 'Your live page already matches this.',
    comparing: 'Comparing with your live page',
    comparisonFailed: 'We couldn’t compare this with your live page.',
    showMore: (count) => `Show ${formatNumber(count)} more`,
    checks: 'Checks',
    sharePreview: 'When shared',
    publishNow: 'Publish now',
    checkingAddress: 'Checking that your address is free…',
    fix: 'Fix',
    fixLabel: (text) => `Fix: ${text}`,
    passed: {
      disclaimer: 'Your disclaimer is on the page',
      colors: 'Text is readable on your colors',
      contacts: 'Contact links are well formed',
    },
    blockers: {
      name_missing: 'Your page needs your name',
      page_too_large: `Your page is over ${formatNumber(MAX_PAGE_BYTES / 1000)} KB. Shorten or delete some actions or positions.`,
    },
    warnings: {
      photo_missing: () => 'There’s no photo yet',
      bio_missing: () => 'There’s no bio yet',
      priorities_missing: () => 'There are no priorities yet',
      positions_missing: () => 'There are no positions yet',
      contacts_missing: () => 'There’s no contact method yet',
      title_missing: (text) => `“${truncateText(text, EXCERPT_LENGTH).trim()}…” has no title`,
      contact_invalid: (text) => `“${text}” is incomplete, so it will show without a link`,
      donation_url_invalid: () => 'The donation link isn’t a web address and won’t be shown',
      donation_hidden: () => 'The donation link shows only while you’re campaigning',
      disclaimer_incomplete: () => 'Your disclaimer is missing details',
      solicitation: (text) => `This asks for votes or money, so it won’t be shown: “${text}”`,
      placeholder: (text) => `${text} still needs filling in`,
    },
  },
  changes: {
    nouns: {
      positions: 'position',
      actions: 'action',
      contacts: 'contact method',
      events: 'event',
    },
    titles: {
      added: (noun) => `New ${noun}`,
      edited: (noun) => `Edited ${noun}`,
      removed: (noun) => `Removed ${noun}`,
      reordered: (noun) => `New order of ${noun}s`,
    },
    spokenParts: { added: 'Added: ', removed: 'Removed: ', unchanged: '' },
    on: 'Turned on',
    off: 'Turned off',
    none: 'None',
    automatic: 'Follows your profile',
    photoAdded: 'New photo',
    photoRemoved: 'Removed',
    linkedActions: (count) => formatCount(count, 'linked action'),
    details: {
      colors: 'Colors',
      font: 'Font',
      logo_path: 'Logo',
      display_name: 'Name',
      office: 'Office',
      region: 'Area',
      country: 'Country',
      language: 'Language',
      time_zone: 'Time zone',
      role: 'Role',
      election_date: 'Election day',
      term_start_date: 'Term start',
      term_end_date: 'Term end',
    },
  },
  published: {
    title: 'Your page is live',
    share: 'Share the link',
    shareImageMissing: 'We couldn’t make the picture for your link. Publish again to add it.',
  },
  unpublish: {
    label: 'Unpublish',
    confirm: 'Unpublish now',
    title: 'Take your page offline?',
    message:
      'Your link and QR code will show “not found” right away. You keep your content and your address, and can publish again at any time.',
    done: 'Your page is offline',
  },
  address: {
    title: 'Page address',
    label: 'The end of your address',
    checking: 'Checking…',
    current: 'This is your address.',
    available: 'This address is free.',
    taken: 'Someone has that address.',
    useSuggestion: (slug) => `Use ${slug}`,
    length: (minLength, maxLength) =>
      `Use ${minLength} to ${maxLength} letters, numbers or hyphens.`,
    redirectNotice:
      'Old addresses stay yours and lead to the new one, so printed leaflets keep working.',
    unusable: 'Choose an address that’s free.',
    save: 'Use this address',
    saved: 'Address saved',
  },
  qrCode: {
    title: 'QR code',
    advice: 'Put it on leaflets, signs and slides. It keeps working if you change your address.',
    shareImage: 'Share as an image',
    notLive: 'Your page isn’t published, so this code leads to “not found” for now.',
    example: 'This is an example. Your own code comes with your published page.',
    noAddress: {
      title: 'Claim your address first',
      message: 'A QR code needs an address that’s yours for good.',
      actionLabel: 'Choose my address',
    },
  },
  versions: {
    title: 'Earlier versions',
    notice: `Your last ${MAX_VERSION_COUNT} published versions are kept.`,
    summary: (positionCount, actionCount) =>
      `${formatCount(positionCount, 'position')} · ${formatCount(actionCount, 'action')}`,
    restore: 'Restore this version',
    restoreTitle: 'Restore this version?',
    restoreMessage:
      'It replaces what’s in your editor, unpublished edits included. Your live page stays as it is until you publish.',
    restoreBrandKit: 'Also restore its colors, font and logo',
    confirmRestore: 'Restore',
    restored: 'Version restored. Publish to make it live.',
    empty: {
      title: 'No versions yet',
      message: 'Each time you publish, we keep a version that you can go back to.',
    },
  },
  eventSheet: {
    title: 'Update your page?',
    message: 'Only this calendar change is published. Your other edits stay private.',
    removed: (count) => `${formatCount(count, 'event')} will come off your page.`,
    more: (count) => `And ${formatNumber(count)} more.`,
    hidden: 'The Events section is hidden on your page.',
    publish: 'Publish this change',
    later: 'Not now',
    done: 'Your page is up to date',
  },
};
