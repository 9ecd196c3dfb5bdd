import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { getToneBand, TONE_FIELDS } from '../../../functions/domain/voice/tone.js';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';
import ToneSliders from './ToneSliders.js';

const text = strings.voice.tone;

/** Sets one draft's tone. `tone` and the argument of `onChange` are null for the profile's tone. */
export default function ToneOverride({ tone, onChange }) {
  const profile = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const currentTone = tone ?? pick(profile, TONE_FIELDS);
  const summary = text.summary(
    text.formalBands[getToneBand(currentTone.tone_formal)],
    text.combativeBands[getToneBand(currentTone.tone_combative)],
    !tone,
  );
  const footer = (
    <Row wrap>
      {tone && (
        <Button grow variant="secondary" label={text.useUsual} onPress={() => onChange(null)} />
      )}
      <Button grow label={strings.common.done} onPress={() => setIsOpen(false)} />
    </Row>
  );

  return (
    <>
      <ListGroup>
        <ListItem
          icon="options-outline"
          title={text.overrideTitle}
          subtitle={summary}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <BottomSheet
        title={text.overrideTitle}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={footer}
      >
        <AppText color="textSecondary">{text.overrideHint}</AppText>
        <ToneSliders
          tone={currentTone}
          onChange={(changes) => onChange({ ...currentTone, ...changes })}
        />
      </BottomSheet>
    </>
  );
}
