import { useState } from 'react';
import {
  CONTACT_SUMMARY,
  MAX_CONTACT_FILE_BYTES,
} from '../../../functions/domain/contacts/collections.js';
import { AppError } from '../../../functions/domain/errors.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useSingleton } from '../useRecords.js';

const CALL_OPTIONS = { timeoutMs: 5 * MINUTE_MS };

/** Takes a file from the picker, through the server's preview, to the import. */
export function useContactImport() {
  const workspace = useWorkspace();
  const { files, createId } = workspace.services;
  const [{ import_progress: latestProgress }] = useSingleton(CONTACT_SUMMARY);
  // `{ importId, file, preview }`, where `file` is the callables' input.
  const [upload, setUpload] = useState(null);
  const [result, setResult] = useState(null);

  async function loadPreview(importId, file) {
    setUpload({
      importId,
      file,
      preview: await workspace.callFunction('previewContactImport', file, CALL_OPTIONS),
    });
  }

  async function pickFile() {
    const picked = await files.pickFile();
    if (picked === null) return;
    if (picked.size > MAX_CONTACT_FILE_BYTES) {
      throw new AppError(
        'contact_file_too_large',
        `The file has ${picked.size} bytes; the limit is ${MAX_CONTACT_FILE_BYTES}`,
      );
    }
    await loadPreview(createId(), {
      file_name: picked.name,
      data: await files.readBase64(picked.uri),
    });
  }

  async function importFile(options) {
    const input = { ...upload.file, ...options, import_id: upload.importId };
    const counts = await workspace.callFunction('importContacts', input, CALL_OPTIONS);
    setResult({ ...counts, list: options.list, scope: options.scope });
  }

  return {
    upload,
    result,
    progress: upload && latestProgress?.import_id === upload.importId ? latestProgress : null,
    pickAction: useAsyncAction(pickFile, { isErrorInline: true }),
    /** Takes changes to `sheet_name` and `column_roles`. */
    remapAction: useAsyncAction((changes) =>
      loadPreview(upload.importId, { ...upload.file, ...changes }),
    ),
    importAction: useAsyncAction(importFile, { isErrorInline: true }),
  };
}
