import { useState } from 'react';
import { SELECTABLE_COLUMN_ROLES } from '../../../../functions/domain/contacts/columnRoles.js';
import Badge from '../../../design/Badge.js';
import Button from '../../../design/Button.js';
import Icon from '../../../design/Icon.js';
import ListItem from '../../../design/ListItem.js';
import ListSection from '../../../design/ListSection.js';
import MenuSheet from '../../../design/MenuSheet.js';
import { strings } from '../../../i18n/strings.js';

const text = strings.contacts.importFile;
const getRoleLabel = (role) => text.columnRoles[role] ?? text.consentDetailRole;

/** Shows what each column was matched to. `onChange` receives the corrected role of every column. */
export default function ImportColumns({ columns, isInitiallyExpanded, onChange }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [editedColumn, setEditedColumn] = useState(null);
  const filledColumns = columns
    .map((column, index) => ({
      ...column,
      index,
      title: column.header || text.columnName(index + 1),
    }))
    .filter(({ example }) => example !== '');
  const shownColumns = filledColumns.filter(({ role }) => isExpanded || role !== 'ignored');
  const hiddenCount = filledColumns.length - shownColumns.length;

  const buildRoleItem = (role) => ({
    title: getRoleLabel(role),
    trailing: role === editedColumn.role && <Icon name="checkmark" color="primary" />,
    onPress: () =>
      onChange(columns.map((column, index) => (index === editedColumn.index ? role : column.role))),
  });

  return (
    <>
      <ListSection title={text.columnsHeading}>
        {shownColumns.map((column) => (
          <ListItem
            key={column.index}
            label={`${column.title}: ${getRoleLabel(column.role)}`}
            title={column.title}
            subtitle={column.example}
            numberOfLines={1}
            trailing={
              <Badge
                icon="pencil"
                label={getRoleLabel(column.role)}
                tone={column.role === 'ignored' ? 'neutral' : 'primary'}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </ListSection>
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={text.showColumns(hiddenCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedColumn && (
        <MenuSheet
          title={editedColumn.title}
          items={SELECTABLE_COLUMN_ROLES.map(buildRoleItem)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
