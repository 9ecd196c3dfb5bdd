import { findKey } from 'es-toolkit/object';
import { STANCE_INSTRUCTIONS } from '../../functions/domain/assistant/describeTask.js';
import { TEXT_KINDS } from '../../functions/domain/assistant/textKinds.js';
import { findWording } from './wording.js';

const COMPOSERS = {
  post: ({ opening, idea, closing }) => [`${opening} ${idea}`, closing],
  email: ({ opening, idea, position, closing, name }) => [opening, idea, position, closing, name],
  sms: ({ wording, name, idea, closing }) => [`${wording.smsOpening(name)} ${idea} ${closing}`],
  bio: ({ wording, name, idea, closing }) => [
    `${wording.bioOpening(name)} ${idea.replaceAll('\n', ' ')}`,
    closing,
  ],
  position: ({ opening, idea }) => [`${opening} ${idea}`],
  action: ({ idea }) => [idea],
  speech: ({ wording, opening, idea, position, closing }) => [
    wording.speechOpening,
    `${opening} ${idea}`,
    position,
    wording.story,
    `${closing} ${wording.thanks}`,
  ],
  press_release: ({ wording, readElement, name, idea, opening }) => [
    !readElement('headline') && wording.headline(name),
    `${wording.announcement(name)} ${idea}`,
    `“${readElement('quote') ?? opening}” ${wording.attribution(name)}`,
    wording.moreInformation,
  ],
  reply: ({ wording, task, idea, position, closing, name }) => [
    wording.replyOpenings[
      findKey(STANCE_INSTRUCTIONS, (instruction) => task.includes(instruction))
    ],
    position ?? (idea ? null : wording.followUp),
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
  const wording = findWording(readElement);
  const opening = wording.openings[angleIndex];
  const paragraphs = COMPOSERS[kind]({
    wording,
    task,
    readElement,
    name: readElement('author')?.match(/Name: (.*)/)[1] ?? '[name]',
    idea: readElement('idea')?.replace(/(?<=[\p{L}\p{N}])$/u, '.'),
    position: readElement('position')?.split('\n').at(-1),
    opening: greeting ? `${greeting} ${opening.toLowerCase()}` : opening,
    closing: wording.closings[angleIndex],
  });
  return paragraphs.filter(Boolean).join('\n\n');
}
