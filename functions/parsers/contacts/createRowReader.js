import { groupBy, partition, sortBy } from 'es-toolkit/array';
import { isMobileLabel, isVoiceLabel } from './cellValues.js';

const getOrdinal = ({ header }) => Number(header.match(/\d+/)?.[0] ?? 1);

/** "Phone 2 - Label" and "Phone 2 - Value" have the same stem. */
const getStem = ({ header }) => header.toLowerCase().replace(/label|type|value|number|[\W_]/g, '');

/**
 * Returns the functions that list a row's filled cells. "E-mail 1" precedes "E-mail 2" in any
 * column order.
 *
 * @param columns One `{ role, header }` a column.
 */
export function createRowReader(columns) {
  const orderedColumns = sortBy(
    columns.map((column, index) => ({ ...column, index })),
    [getOrdinal],
  );
  const columnsByRole = groupBy(orderedColumns, ({ role }) => role);
  const phoneColumns = orderedColumns
    .filter(({ role }) => role === 'mobile' || role === 'phone')
    .map((column) => ({
      ...column,
      labelIndex: columnsByRole.phone_label?.find((label) => getStem(label) === getStem(column))
        ?.index,
    }));

  return {
    readCells: (cells, role) =>
      (columnsByRole[role] ?? []).map(({ index }) => cells[index]).filter(Boolean),

    /** Lists mobile numbers, then other voice numbers. */
    readPhoneCells(cells) {
      const getLabel = ({ labelIndex }) => cells[labelIndex] ?? '';
      const voiceColumns = phoneColumns.filter(
        (column) => cells[column.index] && isVoiceLabel(getLabel(column)),
      );
      const isMobile = (column) => column.role === 'mobile' || isMobileLabel(getLabel(column));
      return partition(voiceColumns, isMobile)
        .flat()
        .map(({ index }) => cells[index]);
    },
  };
}
