import { enUS } from './enUS.js';

export const enGB = {
  ...enUS,
  openGraphLocale: 'en_GB',
  officeLines: { ...enUS.officeLines, past_candidate: (office) => `Stood for ${office}` },
  hero: {
    ...enUS.hero,
    vote: (date) => `Vote on ${date}`,
    reelection: 'Standing for re-election',
  },
  callsToAction: {
    ...enUS.callsToAction,
    contact: { ...enUS.callsToAction.contact, message: 'Contact me' },
  },
  signUp: {
    ...enUS.signUp,
    phone: 'Mobile number',
    helpOptions: {
      ...enUS.signUp.helpOptions,
      canvass: 'Canvass or deliver leaflets',
      sign: 'Display a poster',
    },
    emailConsent: (name) =>
      `By signing up, I agree to receive emails from ${name}. I can unsubscribe at any time.`,
    smsConsent: (name) =>
      `I also agree to receive text messages from ${name}. Reply STOP to opt out.`,
  },
};
