import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { DESIGNS } from '../../../functions/domain/designs/collections.js';
import {
  EMPTY_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../../../functions/domain/designs/editHistory.js';
import { getLayer, upsertLayer } from '../../../functions/domain/designs/layers.js';
import { pickOwnerFields } from '../../../functions/domain/records/defineCollection.js';
import { useCollectionStore, useRecord } from '../useRecords.js';

const takeSnapshot = (design) => pick(design, ['format', 'width', 'height', 'layers']);

/**
 * Edits design `designId`. A design opened from the gallery exists only as `initialValues` until its
 * first edit or export, so browsing templates saves nothing. `design` is null for a deleted one.
 */
export function useDesignEditor({ designId, initialValues = null }) {
  const store = useCollectionStore(DESIGNS);
  const design = useRecord(DESIGNS, designId) ?? initialValues;
  const [history, setHistory] = useState(EMPTY_HISTORY);
  const getCurrentDesign = () => store.getRecord(designId) ?? design;

  function saveDesign(changes) {
    store.saveRecords([
      { ...pickOwnerFields(DESIGNS, getCurrentDesign()), ...changes, id: designId },
    ]);
  }

  function editDesign(changes, groupKey) {
    const snapshot = takeSnapshot(getCurrentDesign());
    if (isEqual(snapshot, { ...snapshot, ...changes })) return;
    saveDesign(changes);
    setHistory((current) => recordEdit(current, snapshot, groupKey));
  }

  function editLayer(layerId, changes, groupKey) {
    editDesign({ layers: upsertLayer(getCurrentDesign(), layerId, changes) }, groupKey);
  }

  function applyHistoryStep(takeStep) {
    const step = takeStep(history, takeSnapshot(getCurrentDesign()));
    saveDesign(step.snapshot);
    setHistory(step.history);
  }

  return {
    design,
    editDesign,
    editLayer,
    /** A null `placement` returns the text to its template position in the current format. */
    setTextPlacement(layerId, placement) {
      const current = getCurrentDesign();
      editLayer(layerId, {
        placements: { ...getLayer(current, layerId).placements, [current.format]: placement },
      });
    },
    ensureSaved() {
      if (store.getRecord(designId) === null) saveDesign({});
    },
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undoLastEdit: () => applyHistoryStep(undoEdit),
    redoLastEdit: () => applyHistoryStep(redoEdit),
  };
}
