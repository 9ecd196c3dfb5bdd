import { SMS_TARGET_LENGTHS } from '../channels/getTargetLength.js';

const MESSAGE_ANGLES = [
  'Lead with the main point.',
  'Lead with the people whom this affects.',
  'Lead with what the audience can do next.',
];

/**
 * Every kind of text that the assistant writes. `sampleKind` selects the samples and traits that
 * it follows, and each of the `angles` yields one version.
 */
export const TEXT_KINDS = {
  post: {
    sampleKind: 'post',
    description: 'a social media post that makes one point in at most 90 words',
    angles: MESSAGE_ANGLES,
  },
  speech: {
    sampleKind: 'long',
    description:
      'a speech to be read aloud: an opening that greets the audience, at most three points and a closing request, in short paragraphs without headings or stage directions',
    angles: MESSAGE_ANGLES,
  },
  press_release: {
    sampleKind: 'long',
    description:
      'the body of a press release, in the third person and in news style, with who, what, when and where in the first paragraph. Leave out the release line, dateline, boilerplate and press contact, which are added later',
    angles: [
      'Lead with the announcement.',
      'Lead with the effect on residents.',
      'Lead with the problem that this answers.',
    ],
  },
  reply: {
    sampleKind: 'long',
    description:
      'a reply to the text in the source element. Answer what it says, and promise nothing that the author has not promised',
    angles: [
      'Lead with the answer.',
      'Lead by acknowledging the other person’s point.',
      'Lead with what happens next.',
    ],
  },
  bio: {
    sampleKind: 'long',
    description: 'a biography of 80 to 150 words for the author’s public page',
    angles: [
      'Lead with the author’s ties to the area.',
      'Lead with why the author does this work.',
      'Lead with the author’s experience.',
    ],
  },
  position: {
    sampleKind: 'long',
    description: 'a position of 40 to 100 words for the author’s public page, without a title',
    angles: ['Lead with the goal.', 'Lead with the problem.', 'Lead with who benefits.'],
  },
  action: {
    sampleKind: 'long',
    description:
      'a record of something that the author did, in the past tense and 25 to 70 words, for their public page, without a title or hashtags',
    angles: ['Lead with what was done.', 'Lead with the result.', 'Lead with why it was needed.'],
  },
  email: {
    sampleKind: 'long',
    description:
      'the body of an email of 100 to 200 words to people who asked to hear from the author, with one request, and without a subject or an unsubscribe line',
    angles: MESSAGE_ANGLES,
  },
  sms: {
    sampleKind: 'post',
    description: `a text message of at most ${SMS_TARGET_LENGTHS['GSM-7']} characters (${SMS_TARGET_LENGTHS['UCS-2']} if it has accented or non-Latin letters) that names the author, without emoji, hashtags or an opt-out line`,
    angles: MESSAGE_ANGLES,
  },
};
