import { LINKS } from '../data/links.js';

/** Returns `navigate`'s arguments for a link. A name that a newer server sent opens Home. */
export function resolveLink({ name, params }, services) {
  const getDestination = LINKS[name] ?? LINKS.home;
  return getDestination(params ?? {}, services);
}
