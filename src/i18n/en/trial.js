export const trial = {
  title: 'Who do you want to be?',
  subtitle:
    'Explore a made-up profile in the made-up town of Riverton. Change anything you like. Nothing leaves this phone.',
  roles: {
    candidate: { title: 'A candidate', subtitle: 'Dana Reyes is running for city council' },
    official: { title: 'An elected official', subtitle: 'Marcus Bell serves Ward 5' },
  },
  start: 'Start exploring',
  banner: 'This is a made-up trial profile.',
  signUp: 'Sign up',
  signUpHint: 'Run your own campaign or office',
  leave: 'Leave the trial',
  leaveMessage: 'The trial profile and anything you wrote in it are erased from this phone.',
};
