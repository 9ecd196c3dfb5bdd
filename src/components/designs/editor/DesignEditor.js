import { useState } from 'react';
import IconButton from '../../../design/IconButton.js';
import Row from '../../../design/Row.js';
import Screen from '../../../design/Screen.js';
import { useDesignCapture } from '../../../hooks/designs/useDesignCapture.js';
import { useDesignResources } from '../../../hooks/designs/useDesignResources.js';
import { useScene } from '../../../hooks/designs/useScene.js';
import { strings } from '../../../i18n/strings.js';
import ConnectionBanner from '../../common/ConnectionBanner.js';
import EditorCanvas from './EditorCanvas.js';
import EditorHint from './EditorHint.js';
import ExportSheet from './ExportSheet.js';
import ExtrasSheet from './ExtrasSheet.js';
import FormatSheet from './FormatSheet.js';
import MainPanel from './MainPanel.js';
import PhotoPanel from './PhotoPanel.js';
import TextLayersSheet from './TextLayersSheet.js';
import TextStylePanel from './TextStylePanel.js';
import WordsPanel from './WordsPanel.js';

const text = strings.designs;
const PANELS = { words: WordsPanel, textStyle: TextStylePanel, photo: PhotoPanel };
const SHEETS = {
  textLayers: TextLayersSheet,
  format: FormatSheet,
  extras: ExtrasSheet,
  export: ExportSheet,
};

/** `editor` is the result of useDesignEditor. */
export default function DesignEditor({ editor }) {
  const { design } = editor;
  const resources = useDesignResources(design.scope);
  const scene = useScene(design, resources);
  const { captureDesign, captureStage } = useDesignCapture();
  // `{ panel?, sheet?, layerId? }`, with keys of PANELS and SHEETS. An empty object selects nothing.
  const [selection, setSelection] = useState({});

  // Blank text has no element, and so nothing to style.
  const element = scene.elements.find(
    ({ id, isEditable }) => isEditable && id === selection.layerId,
  );
  const hasPanel = selection.panel === 'textStyle' ? element : selection.panel;
  const Panel = hasPanel ? PANELS[selection.panel] : MainPanel;
  const ActiveSheet = SHEETS[selection.sheet];
  const toolProps = { editor, scene, resources, selection, onSelect: setSelection };

  function exportPng() {
    editor.ensureSaved();
    return captureDesign(design, resources);
  }

  return (
    <Screen
      title={design.title || text.saved.untitled}
      isScrollable={false}
      trailing={
        <Row gap="none">
          <IconButton
            icon="arrow-undo-outline"
            label={strings.common.undo}
            isDisabled={!editor.canUndo}
            onPress={editor.undoLastEdit}
          />
          <IconButton
            icon="arrow-redo-outline"
            label={text.editor.redo}
            isDisabled={!editor.canRedo}
            onPress={editor.redoLastEdit}
          />
        </Row>
      }
      toolbar={<ConnectionBanner />}
      footer={<Panel {...toolProps} element={element} />}
    >
      <EditorCanvas {...toolProps} />
      {selection.panel !== 'words' && (
        <EditorHint design={design} resources={resources} scene={scene} />
      )}
      {captureStage}
      {ActiveSheet && (
        <ActiveSheet {...toolProps} exportPng={exportPng} onClose={() => setSelection({})} />
      )}
    </Screen>
  );
}
