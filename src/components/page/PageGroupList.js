import { useNavigation } from '@react-navigation/native';
import {
  CONTENT_SECTIONS,
  isSectionFilled,
} from '../../../functions/domain/page/editor/completeness.js';
import Badge from '../../design/Badge.js';
import Icon from '../../design/Icon.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { usePageMode } from '../../hooks/page/usePageMode.js';
import { strings } from '../../i18n/strings.js';
import { GROUP_SCREENS } from './pageRoutes.js';

const { forms, groups, groupStates } = strings.page;

function buildBadgeProps(label, tone) {
  return { accessibilityHint: label, trailing: <Badge label={label} tone={tone} /> };
}

/** Returns the ListItem props that show whether `group` is changed, hidden or filled in. */
function buildStateProps(page, group, changes) {
  const groupChanges = changes.filter((change) => change.group === group);
  if (groupChanges.length > 0) {
    const isAdditionOnly = groupChanges.every(({ type }) => type === 'added');
    const label = isAdditionOnly ? groupStates.added(groupChanges.length) : groupStates.edited;
    return buildBadgeProps(label, 'warning');
  }
  if (page.hidden_sections.includes(group)) return buildBadgeProps(groupStates.hidden, 'neutral');
  if (!CONTENT_SECTIONS.includes(group) || !isSectionFilled(page, group)) return {};
  return {
    accessibilityHint: groupStates.filled,
    trailing: <Icon name="checkmark-circle" color="success" size={26} />,
  };
}

export default function PageGroupList({ page, changes }) {
  const navigation = useNavigation();
  const mode = usePageMode();
  const titles = {
    ...groups,
    positions: strings.page[mode.positionsHeading].title,
    forms: mode.isAskingForVotes ? groups.forms : forms.title,
  };
  return (
    <ListGroup>
      {Object.entries(GROUP_SCREENS).map(([group, { icon, route }]) => (
        <ListItem
          key={group}
          icon={icon}
          title={titles[group]}
          label={titles[group]}
          onPress={() => navigation.navigate(route)}
          {...buildStateProps(page, group, changes)}
        />
      ))}
    </ListGroup>
  );
}
