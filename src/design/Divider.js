import { View } from 'react-native';
import { useColors } from './useColors.js';

export default function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
