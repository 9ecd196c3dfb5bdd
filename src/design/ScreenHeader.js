import { StyleSheet } from 'react-native';
import { strings } from '../i18n/strings.js';
import AppText from './AppText.js';
import Column from './Column.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import { SPACING } from './tokens.js';

/** With `onBack` a compact header for a pushed screen; without it a tab's large title. */
export default function ScreenHeader({ title, overline, onBack, trailing }) {
  return (
    <Row testID="screen-header" gap="xs" style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && (
        <IconButton icon="chevron-back" size={26} label={strings.common.back} onPress={onBack} />
      )}
      <Column gap="none" flex={1}>
        {Boolean(overline) && (
          <AppText variant="overline" color="textSecondary" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  withBackButton: { paddingLeft: SPACING.xs },
});
