import { partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { buildImportPlan } from './buildImportPlan.js';

const MAX_PREVIEW_ROW_COUNT = 100;

const listPreviewRows = (entries) =>
  entries
    .slice(0, MAX_PREVIEW_ROW_COUNT)
    .map(({ contact }) => pick(contact, ['name', 'email', 'phone']));

/** Resolves to what importing the file would do. It stores nothing. */
export async function previewContactImport(context, request) {
  const { file, entries, counts } = await buildImportPlan(context, request);
  const [newEntries, mergedEntries] = partition(entries, ({ original }) => original === null);
  return {
    ...counts,
    columns: file.columns,
    sheet_name: file.sheetName,
    sheet_names: file.sheetNames,
    new_rows: listPreviewRows(newEntries),
    merged_rows: listPreviewRows(mergedEntries),
    rejected_rows: file.rejectedRows.slice(0, MAX_PREVIEW_ROW_COUNT),
    incomplete_rows: file.incompleteRows.slice(0, MAX_PREVIEW_ROW_COUNT),
  };
}
