import { StyleSheet } from 'react-native';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { RADII, SIZES } from './tokens.js';
import { useColors } from './useColors.js';

export default function IconButton({
  icon,
  color = 'text',
  size,
  isFilled = false,
  onPress,
  ...props
}) {
  const backgroundColor = useColors().primaryContainer;
  return (
    <Touchable
      style={[styles.button, isFilled && { backgroundColor }]}
      onPress={() => onPress()}
      {...props}
    >
      <Icon name={icon} size={size} color={isFilled ? 'primary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
