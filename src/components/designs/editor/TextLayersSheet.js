import { MAX_TEXT_LAYER_COUNT } from '../../../../functions/domain/designs/collections.js';
import { listTextLayers } from '../../../../functions/domain/designs/layers.js';
import { findFreePlacement } from '../../../../functions/domain/designs/placement.js';
import { DESIGN_STRINGS } from '../../../../functions/domain/designs/strings/index.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import BottomSheet from '../../../design/BottomSheet.js';
import Button from '../../../design/Button.js';
import ListGroup from '../../../design/ListGroup.js';
import ListItem from '../../../design/ListItem.js';
import { strings } from '../../../i18n/strings.js';
import DisabledReason from '../../common/DisabledReason.js';

const text = strings.designs.text;

/** Lists every text layer, including those too small to tap or emptied. */
export default function TextLayersSheet({ scene, editor, resources, onSelect, onClose }) {
  const { createId } = useServices();
  const layers = listTextLayers(editor.design);
  const isAtLimit = layers.length >= MAX_TEXT_LAYER_COUNT;

  function addText() {
    const layerId = createId();
    editor.editLayer(layerId, {
      text: DESIGN_STRINGS[resources.locale].prompts.addedText,
      placements: { [editor.design.format]: findFreePlacement(scene) },
    });
    onSelect({ panel: 'words', layerId });
  }

  const footer = (
    <>
      <DisabledReason reason={isAtLimit && text.limit(MAX_TEXT_LAYER_COUNT)} />
      <Button icon="add" label={text.add} isDisabled={isAtLimit} onPress={addText} />
    </>
  );
  return (
    <BottomSheet title={text.title} onClose={onClose} footer={footer}>
      <ListGroup>
        {layers.map((layer) => (
          <ListItem
            key={layer.id}
            title={layer.text.trim() || text.empty}
            numberOfLines={2}
            onPress={() => onSelect({ panel: 'words', layerId: layer.id })}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
