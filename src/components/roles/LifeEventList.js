import { useNavigation } from '@react-navigation/native';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { strings } from '../../i18n/strings.js';

export const LIFE_EVENT_ICONS = {
  won: 'ribbon-outline',
  advanced: 'play-forward-outline',
  lost: 'heart-outline',
  run_again: 'flag-outline',
  leave_office: 'exit-outline',
};

export default function LifeEventList({ types }) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      {types.map((type) => (
        <ListItem
          key={type}
          icon={LIFE_EVENT_ICONS[type]}
          title={strings.roles.lifeEvents[type].title}
          subtitle={strings.roles.lifeEvents[type].subtitle}
          onPress={() => navigation.navigate('LifeEvent', { type })}
        />
      ))}
    </ListGroup>
  );
}
