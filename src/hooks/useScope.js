import { resolveScope, ROLE_TABLE } from '../../functions/domain/roles/roleTable.js';
import { useDeviceValue } from './useDeviceValue.js';
import { useProfile } from './useProfile.js';

/** Returns `scope`, which new records take, the `scopes` that the role offers, and `setScope`. */
export function useScope() {
  const { role } = useProfile();
  const [selectedScope, setScope] = useDeviceValue('scope', null);
  return { scope: resolveScope(role, selectedScope), scopes: ROLE_TABLE[role].scopes, setScope };
}
