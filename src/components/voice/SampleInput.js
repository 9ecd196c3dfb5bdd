import { MAX_PASTED_LENGTH } from '../../../functions/domain/voice/samples/splitSamples.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import IconButton from '../../design/IconButton.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.samples.paste;

/** `input` is the result of useSampleInput. */
export default function SampleInput({ input }) {
  const { pastedText, setPastedText, pasting, file, clearFile, importing } = input;
  if (file) {
    const removeButton = <IconButton icon="close" label={text.removeFile} onPress={clearFile} />;
    return (
      <ListGroup>
        <ListItem icon="document-text-outline" title={file.name} accessory={removeButton} />
      </ListGroup>
    );
  }
  const buttonProps = { grow: true, isCompact: true, variant: 'secondary' };
  return (
    <>
      <Row wrap>
        <Button
          {...buttonProps}
          icon="clipboard-outline"
          label={text.fromClipboard}
          onPress={pasting.runAction}
        />
        <Button
          {...buttonProps}
          icon="document-outline"
          label={text.fromFile}
          isLoading={importing.isRunning}
          onPress={importing.runAction}
        />
      </Row>
      {importing.errorMessage && <Banner tone="error" message={importing.errorMessage} />}
      <TextField
        multiline
        minLines={6}
        label={text.label}
        placeholder={text.placeholder}
        hint={text.hint}
        maxLength={MAX_PASTED_LENGTH}
        value={pastedText}
        onChangeText={setPastedText}
      />
    </>
  );
}
