import { useNavigation } from '@react-navigation/native';
import { listBackingActions } from '../../../functions/domain/commitments/commitments.js';
import ListItem from '../../design/ListItem.js';
import { strings } from '../../i18n/strings.js';

const text = strings.home.commitments;

export const STATUS_APPEARANCES = {
  planned: { icon: 'ellipse-outline', tone: 'neutral' },
  in_progress: { icon: 'time-outline', tone: 'warning' },
  delivered: { icon: 'checkmark-circle-outline', tone: 'primary' },
  not_achieved: { icon: 'close-circle-outline', tone: 'neutral' },
};

export default function CommitmentItem({ page, position }) {
  const navigation = useNavigation();
  const actionCount = text.actionCount(listBackingActions(page, position).length);
  return (
    <ListItem
      {...STATUS_APPEARANCES[position.status ?? 'planned']}
      title={position.title || text.untitled}
      subtitle={[text.statuses[position.status], actionCount].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Commitment', { positionId: position.id })}
    />
  );
}
