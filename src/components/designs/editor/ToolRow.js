import { StyleSheet } from 'react-native';
import Row from '../../../design/Row.js';
import { SIZES } from '../../../design/tokens.js';

/** Every panel has two rows of this height, so the canvas keeps its size when panels change. */
export default function ToolRow({ children }) {
  return (
    <Row wrap gap="none" justify="space-around" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.button } });
