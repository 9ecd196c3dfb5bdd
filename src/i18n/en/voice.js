import { formatCount, formatNumber } from '../format.js';
import { proposals, rules, violations } from './voice/rules.js';
import { sampleErrors, samples } from './voice/samples.js';
import { traits } from './voice/traits.js';

export const voice = {
  title: 'My voice',
  sliders: {
    tone_formal: { label: 'Casual to formal', minLabel: 'Casual', maxLabel: 'Formal' },
    tone_combative: { label: 'Calm to combative', minLabel: 'Calm', maxLabel: 'Combative' },
  },
  tone: {
    exampleHeading: 'For example',
    /** Indexed by the formal band, then by the combative band. */
    examples: [
      [
        '“Hey folks, that road needs some love. Let’s talk it over.”',
        '“Folks, that road’s a mess. Let’s get it fixed.”',
        '“Enough excuses, folks. Fix the road. Now.”',
      ],
      [
        '“The road needs repair, and I’d like to hear your ideas.”',
        '“We’ve waited long enough. It’s time to repair the road.”',
        '“This road has been ignored for years, and I won’t let it go.”',
      ],
      [
        '“I welcome residents’ views on how best to repair the road.”',
        '“The road requires repair, and I urge prompt action.”',
        '“The neglect of this road is indefensible. I demand its repair.”',
      ],
    ],
    formalBands: ['Casual', 'Conversational', 'Formal'],
    combativeBands: ['calm', 'firm', 'combative'],
    summary: (formality, combativeness, isUsual) =>
      `${formality} and ${combativeness} · ${isUsual ? 'your usual tone' : 'this draft only'}`,
    overrideTitle: 'Tone for this draft',
    overrideHint: 'A condolence isn’t a rally. This changes only the draft you’re writing.',
    useUsual: 'Use my usual tone',
  },
  profile: {
    heading: 'How you write',
    hint: 'Tap a trait to see why, or to switch it off.',
    needsSamples: (count) =>
      `Add ${formatCount(count, 'more sample')} and your habits will start to show here.`,
    noTraits: 'No clear habits yet. A trait shows here once several samples share it.',
    switchedOff: (label) => `${label}, switched off`,
    evidence: ({ count, total }, sampleCount) =>
      total === sampleCount
        ? `Seen in ${formatNumber(count)} of your ${formatCount(total, 'sample')}.`
        : `Seen in ${formatNumber(count)} of the ${formatCount(total, 'sample')} that could show it.`,
    example: 'From your writing',
    useTrait: 'Use this in my drafts',
    overruled: 'One of your rules says otherwise, and rules come first.',
  },
  match: {
    levels: {
      authorship: { high: 'Sounds like you', medium: 'Partly like you', low: 'Not like you yet' },
      habits: {
        high: 'Keeps most of your habits',
        medium: 'Keeps some of your habits',
        low: 'Differs from your habits',
      },
    },
    basis: (count) => `Compared with ${formatNumber(count)} of your texts`,
    fix: 'Fix',
    needsSamples: (count) =>
      `Add ${formatNumber(count)} or more of your own texts so drafts sound like you.`,
    addSamples: 'Add samples',
    openVoice: 'Open My voice',
  },
  reset: {
    action: 'Reset my voice',
    title: 'Reset your voice?',
    message:
      'This removes your samples, your rules, your tone and everything learned from your edits. Your drafts stay.',
    confirm: 'Reset everything',
    done: 'Your voice was reset',
  },
  traits,
  samples,
  rules,
  violations,
  proposals,
  errors: { ...sampleErrors, too_many_rules: rules.problems.too_many },
};
