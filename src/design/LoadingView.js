import { ActivityIndicator, StyleSheet } from 'react-native';
import { strings } from '../i18n/strings.js';
import AppText from './AppText.js';
import Column from './Column.js';
import { SPACING } from './tokens.js';
import { useColors } from './useColors.js';

export default function LoadingView({ message }) {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <ActivityIndicator
        aria-label={strings.common.loading}
        size="large"
        color={useColors().primary}
      />
      {message && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: SPACING.xl } });
