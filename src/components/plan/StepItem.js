import { StyleSheet, View } from 'react-native';
import AppText from '../../design/AppText.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import Touchable from '../../design/Touchable.js';
import { SIZES, SPACING } from '../../design/tokens.js';
import { strings } from '../../i18n/strings.js';

const text = strings.plan;
const STATUS_ICONS = {
  open: 'ellipse-outline',
  done: 'checkmark-circle',
  skipped: 'remove-circle-outline',
};

export default function StepItem({ step, today, onPress, onToggle, onOpenMenu }) {
  const { title, note, status, dueDate } = step;
  const isOpen = status === 'open';
  return (
    <Row gap="none" align="flex-start" style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={status === 'done'}
        label={text.doneCheckbox(title)}
        icon={STATUS_ICONS[status]}
        color={status === 'skipped' ? 'textSecondary' : 'primary'}
        size={26}
        onPress={onToggle}
      />
      <Touchable onPress={() => onPress()} style={styles.content}>
        <AppText
          variant={isOpen ? 'bodyStrong' : 'body'}
          color={isOpen ? 'text' : 'textSecondary'}
          style={styles.title}
        >
          {title}
        </AppText>
        {isOpen && Boolean(note) && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
        {isOpen && (
          <AppText variant="captionStrong" color={dueDate < today ? 'warning' : 'primary'}>
            {text.due(dueDate, today)}
          </AppText>
        )}
        {status === 'skipped' && (
          <AppText variant="captionStrong" color="textSecondary">
            {text.skipped}
          </AppText>
        )}
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={strings.common.moreActions(title)}
          onPress={onOpenMenu}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icon buttons' own padding replaces the card's.
  row: { marginHorizontal: -SPACING.md },
  content: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.md,
    paddingEnd: SPACING.md,
    gap: 2,
  },
  // Only the title shares its lines with the menu button.
  title: { marginEnd: SIZES.touchTarget - SPACING.md },
  menu: { position: 'absolute', top: 0, end: 0 },
});
