import { useController } from 'react-hook-form';
import ListGroup from '../../design/ListGroup.js';
import ToggleItem from '../../design/ToggleItem.js';
import { strings } from '../../i18n/strings.js';

const text = strings.calendar.editor;

export default function VisibilityField({ control }) {
  const { value, onChange } = useController({ control, name: 'is_public' }).field;
  return (
    <ListGroup>
      <ToggleItem
        icon={value ? 'globe-outline' : 'lock-closed-outline'}
        title={text.isPublic}
        subtitle={value ? text.publicHint : text.privateHint}
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
