import { findKey } from 'es-toolkit/object';
import { STANCE_INSTRUCTIONS } from '../../functions/domain/assistant/describeTask.js';
import { TEXT_KINDS } from '../../functions/domain/assistant/textKinds.js';

// One entry for each angle.
const OPENINGS = ['This matters.', 'Think of who this affects.', 'Here’s how you can help.'];
const CLOSINGS = [
  'Tell me what you think, and pass it on.',
  'If that’s you, I want to hear your story.',
  'Join us at [place and time].',
];

const REPLY_OPENINGS = {
  thank: 'Thank you for your kind words. They mean a lot.',
  answer: 'Thank you for asking.',
  disagree: 'Thank you for making your case. I see it differently.',
  correct: 'I’d like to set one thing straight.',
  decline: 'Thank you for thinking of me. I have to say no this time.',
};

const COMPOSERS = {
  post: ({ opening, idea, closing }) => [`${opening} ${idea}`, closing],
  email: ({ opening, idea, position, closing, name }) => [opening, idea, position, closing, name],
  sms: ({ name, idea, closing }) => [`${name} here. ${idea} ${closing}`],
  bio: ({ name, idea, closing }) => [`I’m ${name}. ${idea.replaceAll('\n', ' ')}`, closing],
  position: ({ opening, idea }) => [`${opening} ${idea}`],
  action: ({ idea }) => [idea],
  speech: ({ opening, idea, position, closing }) => [
    'Thank you all for being here.',
    `${opening} ${idea}`,
    position,
    'I keep thinking about [a story from a resident].',
    `${closing} Thank you.`,
  ],
  press_release: ({ readElement, name, idea, opening }) => [
    !readElement('headline') && `${name} issues a statement`,
    `${name} made this announcement today. ${idea}`,
    `“${readElement('quote') ?? opening}” said ${name}.`,
    'More information is at [link].',
  ],
  reply: ({ task, idea, position, closing, name }) => [
    REPLY_OPENINGS[findKey(STANCE_INSTRUCTIONS, (instruction) => task.includes(instruction))],
    position ?? (idea ? null : 'I’ll look into this and write again by [date].'),
    idea,
    closing,
    name,
  ],
};

/** Fills the kind's template with the request's idea, first position and usual opening. */
export function composeDraft({ task, promptText, readElement }) {
  const kind = findKey(TEXT_KINDS, ({ description }) => task.includes(description));
  const angleIndex = TEXT_KINDS[kind].angles.findIndex((angle) => task.includes(angle));
  const greeting = promptText.match(/Often opens with "([^"]+,)"/)?.[1];
  const opening = OPENINGS[angleIndex];
  const paragraphs = COMPOSERS[kind]({
    task,
    readElement,
    name: readElement('author')?.match(/Name: (.*)/)[1] ?? '[name]',
    idea: readElement('idea')?.replace(/(?<=[\p{L}\p{N}])$/u, '.'),
    position: readElement('position')?.split('\n').at(-1),
    opening: greeting ? `${greeting} ${opening.toLowerCase()}` : opening,
    closing: CLOSINGS[angleIndex],
  });
  return paragraphs.filter(Boolean).join('\n\n');
}
