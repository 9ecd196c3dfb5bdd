import { formatCount } from '../format.js';

export const auth = {
  welcome: {
    title: 'Say it in your own voice.',
    subtitle: 'The communications desk for candidates and elected officials who do it themselves.',
    features: [
      {
        icon: 'create-outline',
        title: 'Write like you',
        subtitle: 'Posts, speeches and replies in your tone',
      },
      {
        icon: 'globe-outline',
        title: 'Publish your page',
        subtitle: 'Your positions and record, edited from your phone',
      },
      {
        icon: 'people-outline',
        title: 'Reach your people',
        subtitle: 'News, images, email and texts in one place',
      },
    ],
    signIn: 'Sign in / Create account',
    tryApp: 'Try the app',
  },
  email: {
    title: 'What’s your email?',
    subtitle: 'We’ll send you a 6-digit code. New here? The same code creates your account.',
    label: 'Email',
    placeholder: 'you@example.org',
    invalid: 'Enter an email address like you@example.org.',
    submit: 'Send code',
    expired:
      'Your sign-in expired. Your work is safe on this phone and syncs when you sign in again.',
    trialWarning:
      'Once you’re signed in, the trial profile and anything you wrote in it are erased.',
  },
  code: {
    title: 'Check your email',
    subtitle: (email) => `We sent a 6-digit code to ${email}. It works for 10 minutes.`,
    label: 'Code',
    incomplete: 'Enter all 6 digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: (seconds) => `Send a new code in ${seconds} s`,
    resent: 'We sent a new code.',
  },
  errors: {
    code_incorrect: ({ remaining_attempts }) =>
      remaining_attempts > 0
        ? `That code isn’t right. You have ${formatCount(remaining_attempts, 'try', 'tries')} left.`
        : 'That code isn’t right. Ask for a new one.',
    code_expired: 'That code has expired or was already used. Ask for a new one.',
    code_locked: 'Too many wrong tries. Ask for a new code.',
  },
};
