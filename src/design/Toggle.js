import { Switch } from 'react-native';
import { useColors } from './useColors.js';

export default function Toggle({ label, value, isDisabled = false, onChange }) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      ios_backgroundColor={colors.borderStrong}
      thumbColor={colors.surface}
    />
  );
}
