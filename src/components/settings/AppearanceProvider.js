import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { ColorSchemeContext } from '../../design/useColors.js';
import { useDeviceValue } from '../../hooks/useDeviceValue.js';

/** Returns `[setting, setSetting]`, where the setting is 'system', 'light' or 'dark'. */
export function useAppearanceSetting() {
  return useDeviceValue('appearance', 'system');
}

export default function AppearanceProvider({ children }) {
  const { appearance } = useServices();
  const [setting] = useAppearanceSetting();
  const scheme = setting === 'system' ? null : setting;
  useEffect(() => {
    if (scheme === null) return undefined;
    appearance.setColorScheme(scheme);
    return () => {
      appearance.setColorScheme(null);
    };
  }, [appearance, scheme]);
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}
