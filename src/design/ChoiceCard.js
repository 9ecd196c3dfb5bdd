import AppText from './AppText.js';
import Card from './Card.js';
import Column from './Column.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Row from './Row.js';

/** One option of a single choice. */
export default function ChoiceCard({ title, subtitle, icon, isSelected, onPress }) {
  return (
    <Card
      role="radio"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'default'}
      onPress={() => onPress()}
    >
      <Row gap="md">
        {icon && <IconTile name={icon} />}
        <Column gap="none" flex={1}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color="primary"
          size={26}
        />
      </Row>
    </Card>
  );
}
