import { useMemo, useState } from 'react';
import { listChanges } from '../../../functions/domain/assistant/listChanges.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

const text = strings.assistant.changes;
const CHANGE_STYLES = {
  added: { color: 'primary', background: 'primaryContainer', textDecorationLine: 'underline' },
  removed: { color: 'error', background: 'errorContainer', textDecorationLine: 'line-through' },
};

function ChangedText({ changes }) {
  const colors = useColors();
  const spokenChanges = changes
    .filter(({ type }) => type !== 'unchanged')
    .map((change) => text[change.type](change.text));

  function renderChange(change, index) {
    if (change.type === 'unchanged') return change.text;
    const { color, background, textDecorationLine } = CHANGE_STYLES[change.type];
    return (
      <AppText
        key={index}
        color={color}
        style={{ backgroundColor: colors[background], textDecorationLine }}
      >
        {change.text}
      </AppText>
    );
  }

  return (
    <AppText accessibilityLabel={spokenChanges.join('\n')}>{changes.map(renderChange)}</AppText>
  );
}

/** What the rewrite `entry` changed in `previousEntry`. */
export default function ChangesCard({ entry, previousEntry, onUndo }) {
  const [isDismissed, setIsDismissed] = useState(false);
  const changes = useMemo(
    () => (entry.origin === 'translate' ? null : listChanges(previousEntry.text, entry.text)),
    [entry.origin, entry.text, previousEntry.text],
  );
  if (isDismissed) return null;

  return (
    <Card>
      <SectionLabel>{text.heading(strings.assistant.history.origins[entry.origin])}</SectionLabel>
      {changes ? <ChangedText changes={changes} /> : <AppText>{text.rewritten}</AppText>}
      <Row wrap>
        <Button
          grow
          isCompact
          variant="secondary"
          label={text.keep}
          onPress={() => setIsDismissed(true)}
        />
        <Button grow isCompact variant="secondary" label={text.undo} onPress={onUndo} />
      </Row>
    </Card>
  );
}
