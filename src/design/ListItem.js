import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Column from './Column.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Row from './Row.js';
import Touchable from './Touchable.js';
import { SPACING } from './tokens.js';

const CHEVRON = <Icon name="chevron-forward" color="textSecondary" size={18} />;

/**
 * A row with a title. `leading` replaces the icon and `trailing` the chevron; neither may be a
 * control. `accessory` is a separate control after the row, such as a menu button or a switch.
 */
export default function ListItem({
  title,
  subtitle,
  icon,
  tone,
  numberOfLines,
  onPress,
  accessory,
  leading = icon && <IconTile name={icon} tone={tone} />,
  trailing = onPress && !accessory ? CHEVRON : null,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="xs">
      <Container style={styles.content} {...(onPress && { onPress: () => onPress() })} {...props}>
        {leading}
        <Column gap="none" flex={1}>
          <AppText
            variant="bodyStrong"
            color={tone === 'error' ? 'error' : 'text'}
            numberOfLines={numberOfLines}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {trailing}
      </Container>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
