import AppText from '../../design/AppText.js';
import Icon from '../../design/Icon.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import { formatNumber } from '../../i18n/format.js';

/** A ListItem that ends in a number. `onPress` applies only to a count above zero. */
export default function CountItem({ count, onPress, ...itemProps }) {
  const isPressable = Boolean(onPress) && count > 0;
  const trailing = (
    <Row gap="xs">
      <AppText variant="bodyStrong">{formatNumber(count)}</AppText>
      {onPress && (
        <Icon name="chevron-forward" color={isPressable ? 'textSecondary' : 'surface'} size={18} />
      )}
    </Row>
  );
  const label = `${itemProps.title}: ${formatNumber(count)}`;
  const accessProps = isPressable
    ? { label, onPress }
    : { accessible: true, role: 'group', 'aria-label': label };
  return <ListItem {...itemProps} {...accessProps} trailing={trailing} />;
}
