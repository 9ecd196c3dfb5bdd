export const voice = {
  sliders: {
    tone_formal: { label: 'Casual to formal', minLabel: 'Casual', maxLabel: 'Formal' },
    tone_combative: { label: 'Calm to combative', minLabel: 'Calm', maxLabel: 'Combative' },
  },
};
