import { randomUUID } from 'node:crypto';

/** A page's slug derives from its owner's name, so tests that publish concurrently need their own. */
export function createUniqueName() {
  return `Dana ${randomUUID().slice(0, 8)}`;
}
