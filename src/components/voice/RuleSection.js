import { STYLE_RULES } from '../../../functions/domain/voice/collections.js';
import Button from '../../design/Button.js';
import IconButton from '../../design/IconButton.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.rules;

/** Lists `rules`, which are all of one `type`. `onEdit` receives a stored or a new rule. */
export default function RuleSection({ type, rules, onEdit }) {
  const deleteWithUndo = useUndoableDelete(STYLE_RULES);
  return (
    <>
      <SectionLabel>{text.types[type].heading}</SectionLabel>
      <ListGroup>
        {rules.map((rule) => (
          <ListItem
            key={rule.id}
            title={type === 'replace' ? text.swap(rule) : rule.text}
            subtitle={rule.is_learned && text.learned}
            onPress={() => onEdit(rule)}
            accessory={
              <IconButton
                icon="trash-outline"
                color="textSecondary"
                size={20}
                label={text.delete(rule.text)}
                onPress={() => deleteWithUndo([rule.id], text.deleted)}
              />
            }
          />
        ))}
        <Button
          isCompact
          variant="text"
          icon="add"
          label={text.types[type].add}
          onPress={() => onEdit({ ...STYLE_RULES.defaults, type })}
        />
      </ListGroup>
    </>
  );
}
