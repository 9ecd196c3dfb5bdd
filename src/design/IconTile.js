import { StyleSheet, View } from 'react-native';
import Icon from './Icon.js';
import { TONES } from './tokens.js';
import { useColors } from './useColors.js';

export default function IconTile({ name, tone = 'primary', size = 40 }) {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={name} color={TONES[tone].foreground} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
