import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import { SPACING } from './tokens.js';

export default function SectionLabel({ children }) {
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.xs } });
