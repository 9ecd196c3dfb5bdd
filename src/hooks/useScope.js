import { useDeviceValue } from './useDeviceValue.js';
import { useProfile } from './useProfile.js';

const SCOPES_BY_ROLE = {
  candidate: ['campaign'],
  official: ['official'],
  both: ['campaign', 'official'],
};

/** Returns `scope`, which new records take, the `scopes` that the role offers, and `setScope`. */
export function useScope() {
  const scopes = SCOPES_BY_ROLE[useProfile().role];
  const [selectedScope, setScope] = useDeviceValue('scope', null);
  return { scope: scopes.includes(selectedScope) ? selectedScope : scopes[0], scopes, setScope };
}
