import { useState } from 'react';
import { getLayer, TEXT_ALIGNMENTS } from '../../../../functions/domain/designs/layers.js';
import { moveText, resizeText } from '../../../../functions/domain/designs/placement.js';
import { removeText } from '../../../../functions/domain/designs/removeText.js';
import IconButton from '../../../design/IconButton.js';
import { strings } from '../../../i18n/strings.js';
import AlignmentButton from './AlignmentButton.js';
import DirectionButtons from './DirectionButtons.js';
import TextColorOptions from './TextColorOptions.js';
import ToolButton from './ToolButton.js';
import ToolRow from './ToolRow.js';

const { common } = strings;
const text = strings.designs.text;
const RESIZE_FACTOR = 1.1;
const MOVE_DISTANCE_RATIO = 0.02;
const TOOL_ICONS = { size: 'text-outline', color: 'color-palette-outline', move: 'move-outline' };

export default function TextStylePanel({ scene, editor, element, onSelect }) {
  const [activeTool, setActiveTool] = useState('size');
  const { id: layerId, frame } = element;
  const resizeBy = (factor) => editor.setTextPlacement(layerId, resizeText(scene, element, factor));
  const moveBy = (translation) =>
    editor.setTextPlacement(layerId, moveText(scene, element, translation));

  function deleteText() {
    editor.editDesign({ layers: removeText(editor.design, layerId) });
    onSelect({});
  }

  return (
    <>
      {activeTool === 'size' && (
        <ToolRow>
          <ToolButton
            icon="remove"
            label={text.smaller}
            onPress={() => resizeBy(1 / RESIZE_FACTOR)}
          />
          <ToolButton icon="add" label={text.larger} onPress={() => resizeBy(RESIZE_FACTOR)} />
          {TEXT_ALIGNMENTS.map((align) => (
            <AlignmentButton
              key={align}
              align={align}
              isSelected={element.align === align}
              onPress={() => editor.editLayer(layerId, { align })}
            />
          ))}
        </ToolRow>
      )}
      {activeTool === 'color' && (
        <TextColorOptions
          palette={scene.palette}
          value={getLayer(editor.design, layerId).color}
          onChange={(color) => editor.editLayer(layerId, { color })}
        />
      )}
      {activeTool === 'move' && (
        <ToolRow>
          <DirectionButtons distance={scene.width * MOVE_DISTANCE_RATIO} onMove={moveBy} />
          <IconButton
            icon="locate-outline"
            label={text.center}
            onPress={() => moveBy({ x: (scene.width - frame.width) / 2 - frame.x, y: 0 })}
          />
          <IconButton
            icon="refresh-outline"
            label={text.reset}
            onPress={() => editor.setTextPlacement(layerId, null)}
          />
        </ToolRow>
      )}
      <ToolRow>
        <ToolButton
          icon="create-outline"
          label={common.edit}
          onPress={() => onSelect({ panel: 'words', layerId })}
        />
        {Object.entries(TOOL_ICONS).map(([tool, icon]) => (
          <ToolButton
            key={tool}
            icon={icon}
            label={text.tools[tool]}
            isActive={tool === activeTool}
            onPress={() => setActiveTool(tool)}
          />
        ))}
        <ToolButton icon="trash-outline" label={common.delete} onPress={deleteText} />
        <ToolButton icon="checkmark" label={common.done} onPress={() => onSelect({})} />
      </ToolRow>
    </>
  );
}
