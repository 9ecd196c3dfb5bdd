export function createFakeKeepAwake() {
  const keepAwake = {
    isLocked: false,
    acquireLock: async () => (keepAwake.isLocked = true),
    releaseLock: async () => (keepAwake.isLocked = false),
  };
  return keepAwake;
}
