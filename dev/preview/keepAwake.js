// A computer's screen is left to its own settings.
export const keepAwake = { acquireLock: async () => undefined, releaseLock: async () => undefined };
