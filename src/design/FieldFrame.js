import AppText from './AppText.js';
import Column from './Column.js';
import Row from './Row.js';
import { RADII, SIZES, SPACING } from './tokens.js';

/** Returns the style of a field's box. */
export function getFieldBoxStyle(colors, { hasError = false, isFocused = false } = {}) {
  const borderColor = isFocused ? colors.primary : colors.borderStrong;
  return {
    minHeight: SIZES.button,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: hasError ? colors.error : borderColor,
    backgroundColor: colors.surface,
    paddingHorizontal: SPACING.md,
  };
}

/** The label above a field, and its error or hint and its counter below. */
export default function FieldFrame({ label, hint, error, counter, children }) {
  const message = error || hint;
  return (
    <Column gap="xs">
      {Boolean(label) && (
        <AppText variant="bodyStrong" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(message || counter) && (
        <Row align="flex-start">
          <AppText
            role={error ? 'alert' : undefined}
            variant={error ? 'captionStrong' : 'caption'}
            color={error ? 'error' : 'textSecondary'}
            style={{ flex: 1 }}
          >
            {message}
          </AppText>
          {counter && (
            <AppText variant="caption" color="textSecondary">
              {counter}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}
