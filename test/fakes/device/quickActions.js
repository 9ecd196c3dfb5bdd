import { createLinkQueue } from '../../../src/utils/createLinkQueue.js';

/** `pushLink({ name })` is a press on a shortcut. */
export function createFakeQuickActions() {
  const fake = {
    ...createLinkQueue(),
    shortcuts: [],
    setShortcuts: async (shortcuts) => (fake.shortcuts = shortcuts),
  };
  return fake;
}
