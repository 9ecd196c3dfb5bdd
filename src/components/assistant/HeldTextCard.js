import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import SectionLabel from '../../design/SectionLabel.js';
import { strings } from '../../i18n/strings.js';

/** A model result that arrived after the user had typed, offered instead of applied. */
export default function HeldTextCard({ heading, text, onUse, onDismiss }) {
  return (
    <Card variant="suggestion">
      <SectionLabel>{heading}</SectionLabel>
      <AppText selectable numberOfLines={12}>
        {text}
      </AppText>
      <Row wrap>
        <Button isCompact label={strings.assistant.held.use} onPress={onUse} />
        <Button
          isCompact
          variant="secondary"
          label={strings.assistant.held.keepMine}
          onPress={onDismiss}
        />
      </Row>
    </Card>
  );
}
