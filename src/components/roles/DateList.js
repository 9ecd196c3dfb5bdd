import { useState } from 'react';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useRoleState } from '../../hooks/roles/useRoleState.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import DatesSheet from './DatesSheet.js';

const text = strings.roles;

/** Lists the profile or plan dates in `names`. Each row opens their editor. */
export default function DateList({ names, hint }) {
  const { profile, plan } = useRoleState();
  const [isEditing, setIsEditing] = useState(false);
  const dates = { ...profile, ...plan };
  return (
    <>
      <ListGroup>
        {names.map((name) => (
          <ListItem
            key={name}
            icon="calendar-outline"
            tone={dates[name] ? 'primary' : 'neutral'}
            title={text.dateLabels[name]}
            subtitle={dates[name] ? formatCalendarDate(dates[name], 'full') : text.notSet}
            onPress={() => setIsEditing(true)}
          />
        ))}
      </ListGroup>
      {isEditing && <DatesSheet names={names} hint={hint} onClose={() => setIsEditing(false)} />}
    </>
  );
}
