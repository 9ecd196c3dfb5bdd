import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Button from './Button.js';
import Column from './Column.js';
import IconTile from './IconTile.js';
import { SPACING } from './tokens.js';

/** An empty or failed state: what happened, and the action that moves on from it. */
export default function StatusView({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <IconTile name={icon} tone={tone} size={72} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {actionLabel && <Button label={actionLabel} onPress={onAction} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: SPACING.xl } });
