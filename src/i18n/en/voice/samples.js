import { formatCount, formatNumber } from '../../format.js';

export const samples = {
  title: 'Writing samples',
  subtitle: 'Paste, import or use published posts',
  count: (count) => formatCount(count, 'sample'),
  emptyTitle: 'Show it how you write',
  emptyMessage:
    'Add three or more things you wrote yourself: posts, emails, a speech. It costs no credits.',
  add: 'Add samples',
  kinds: { post: 'Posts', long: 'Long texts' },
  kindHeading: (label, count) => `${label} · ${formatNumber(count)}`,
  sources: { pasted: 'Pasted', file: 'From a file', draft: 'From a draft', answer: 'Your answer' },
  details: (source, date) => `${source} · ${date}`,
  search: 'Search samples',
  sheetTitle: 'Sample',
  kindLabel: 'Counts toward',
  delete: 'Delete sample',
  deleted: 'Sample deleted',
  outcome: ({ addedCount, duplicateCount, modelOutputCount }) =>
    [
      addedCount > 0 ? `${formatCount(addedCount, 'sample')} added.` : 'Nothing added.',
      duplicateCount > 0 && `Skipped ${formatNumber(duplicateCount)} you already had.`,
      modelOutputCount > 0 && `Skipped ${formatNumber(modelOutputCount)} the assistant wrote.`,
    ]
      .filter(Boolean)
      .join(' '),
  paste: {
    label: 'Something you wrote',
    placeholder: 'Paste a post, an email or a speech',
    hint: 'Adding several? Put a line with --- between them.',
    fromClipboard: 'Paste',
    emptyClipboard: 'There’s no text to paste. Copy something first.',
    fromFile: 'Import a text file',
    removeFile: 'Remove file',
    splitParagraphs: 'Each paragraph is its own post',
    preview: (position) => `Sample ${position}`,
    more: (count) => `and ${formatNumber(count)} more`,
    confirm: (count) => (count > 1 ? `Add ${formatCount(count, 'sample')}` : 'Add sample'),
    emptyReason: 'Paste or import a text first.',
  },
  drafts: {
    heading: 'Published, in your own words',
    use: (title) => `Use “${title}” as a sample`,
    offerTitle: 'Learn from this one?',
    offerMessage: 'These are your own words, so they can help the assistant sound like you.',
    offerAction: 'Use as a sample',
    used: 'This is one of your writing samples.',
  },
  questions: {
    title: 'Three quick questions',
    start: 'Answer three questions',
    introduction: 'Answer the way you’d tell a neighbor. Two or three sentences each is plenty.',
    prompts: [
      'Why did you get into public life?',
      'What’s one thing you want to fix, and how?',
      'How would you thank someone who helped you?',
    ],
    placeholder: 'In your own words',
    confirm: 'Save my answers',
    tooShort: (minWordCount) => `Write at least ${minWordCount} words for each answer.`,
  },
};

export const sampleErrors = {
  too_many_samples: ({ limit, free_count }) =>
    `You can keep ${formatNumber(limit)} samples and have room for ${formatNumber(free_count)} more, so nothing was added.`,
  sample_file_too_large: ({ limit_mb }) => `That file is over the limit of ${limit_mb} MB.`,
  sample_file_not_text: 'That isn’t a plain text file. Save it as .txt (UTF-8), or paste its text.',
  sample_file_encoding: 'That file’s encoding can’t be read. Save it as UTF-8, or paste its text.',
  sample_file_empty: 'That file has no text in it.',
};
