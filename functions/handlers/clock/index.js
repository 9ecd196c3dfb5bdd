import { defineCallable } from '../../server/callable.js';

export const functions = {
  /** Lets the app detect a wrong device clock. */
  getServerTime: defineCallable({
    access: 'signed_in',
    handler: ({ clock }) => ({ now: clock.now().toISOString() }),
  }),
};
