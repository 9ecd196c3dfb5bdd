import { ScrollView, StyleSheet } from 'react-native';
import { MAX_LAYER_TEXT_LENGTH } from '../../../../functions/domain/designs/collections.js';
import { getLayer } from '../../../../functions/domain/designs/layers.js';
import { isPrompt } from '../../../../functions/domain/designs/strings/index.js';
import Button from '../../../design/Button.js';
import Row from '../../../design/Row.js';
import TextField from '../../../design/TextField.js';
import { strings } from '../../../i18n/strings.js';

export default function WordsPanel({ editor, selection: { layerId }, onSelect }) {
  const { text: value } = getLayer(editor.design, layerId);
  return (
    <Row align="flex-end">
      <ScrollView style={styles.field} keyboardShouldPersistTaps="handled">
        <TextField
          key={layerId}
          autoFocus
          multiline
          minLines={2}
          selectTextOnFocus={isPrompt(value)}
          label={strings.designs.text.field}
          value={value}
          maxLength={MAX_LAYER_TEXT_LENGTH}
          onChangeText={(text) => editor.editLayer(layerId, { text }, layerId)}
        />
      </ScrollView>
      <Button
        label={strings.common.done}
        onPress={() => onSelect({ panel: 'textStyle', layerId })}
      />
    </Row>
  );
}

// The height limit keeps the canvas visible above the keyboard.
const styles = StyleSheet.create({ field: { flex: 1, maxHeight: 150 } });
