// The stand-in model's fixed sentences. `openings` and `closings` have one entry for each angle.

import { measureText } from '../../functions/domain/voice/traits/measureText.js';

const ENGLISH = {
  openings: ['This matters.', 'Think of who this affects.', 'Here’s how you can help.'],
  closings: [
    'Tell me what you think, and pass it on.',
    'If that’s you, I want to hear your story.',
    'Join us at [place and time].',
  ],
  replyOpenings: {
    thank: 'Thank you for your kind words. They mean a lot.',
    answer: 'Thank you for asking.',
    disagree: 'Thank you for making your case. I see it differently.',
    correct: 'I’d like to set one thing straight.',
    decline: 'Thank you for thinking of me. I have to say no this time.',
  },
  followUp: 'I’ll look into this and write again by [date].',
  smsOpening: (name) => `${name} here.`,
  bioOpening: (name) => `I’m ${name}.`,
  speechOpening: 'Thank you all for being here.',
  story: 'I keep thinking about [a story from a resident].',
  thanks: 'Thank you.',
  headline: (name) => `${name} issues a statement`,
  announcement: (name) => `${name} made this announcement today.`,
  attribution: (name) => `said ${name}.`,
  moreInformation: 'More information is at [link].',
  warmer: 'Thank you for caring about this place as much as I do.',
  bolder: 'Let’s be clear.',
  simpler: 'In short:',
  moreLikeMe: 'That’s how I see it.',
};

const SPANISH = {
  openings: ['Esto importa.', 'Piensa a quién afecta.', 'Así puedes ayudar.'],
  closings: [
    'Dime qué opinas y compártelo.',
    'Si es tu caso, quiero escucharte.',
    'Acompáñanos en [lugar y hora].',
  ],
  replyOpenings: {
    thank: 'Gracias por tus palabras. Significan mucho.',
    answer: 'Gracias por preguntar.',
    disagree: 'Gracias por explicar tu postura. Yo lo veo de otra manera.',
    correct: 'Quisiera aclarar algo.',
    decline: 'Gracias por pensar en mí. Esta vez tengo que decir que no.',
  },
  followUp: 'Lo revisaré y te escribiré antes del [fecha].',
  smsOpening: (name) => `Te escribe ${name}.`,
  bioOpening: (name) => `Soy ${name}.`,
  speechOpening: 'Gracias a todos por venir.',
  story: 'No dejo de pensar en [la historia de un vecino].',
  thanks: 'Muchas gracias.',
  headline: (name) => `${name} emite un comunicado`,
  announcement: (name) => `${name} hizo hoy este anuncio.`,
  attribution: (name) => `dijo ${name}.`,
  moreInformation: 'Más información en [enlace].',
  warmer: 'Gracias por querer este lugar tanto como yo.',
  bolder: 'Hablemos claro.',
  simpler: 'En resumen:',
  moreLikeMe: 'Así lo veo yo.',
};

/** Follows the prompt's language element, or else the language of the text to rewrite. */
export function findWording(readElement) {
  const language =
    readElement('language')?.match(/\((\w+)/)?.[1] ??
    measureText(readElement('text') ?? '').language;
  return language === 'es' ? SPANISH : ENGLISH;
}
