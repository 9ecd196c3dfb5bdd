import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SELECTABLE_COLUMN_ROLES } from '../../../../functions/domain/contacts/columnRoles.js';
import AppText from '../../../design/AppText.js';
import Badge from '../../../design/Badge.js';
import Button from '../../../design/Button.js';
import Icon from '../../../design/Icon.js';
import ListSection from '../../../design/ListSection.js';
import MenuSheet from '../../../design/MenuSheet.js';
import Row from '../../../design/Row.js';
import Touchable from '../../../design/Touchable.js';
import { SPACING } from '../../../design/tokens.js';
import { strings } from '../../../i18n/strings.js';

const text = strings.contacts.importFile;
const getRoleLabel = (role) => text.columnRoles[role] ?? text.consentDetailRole;

/** The badge moves below the header when large text leaves no room beside it. */
function ColumnItem({ column: { title, example, role }, onPress }) {
  return (
    <Touchable label={`${title}: ${getRoleLabel(role)}`} style={styles.item} onPress={onPress}>
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="bodyStrong">{title}</AppText>
        <Badge
          icon="chevron-down"
          label={getRoleLabel(role)}
          tone={role === 'ignored' ? 'neutral' : 'primary'}
        />
      </Row>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {example}
      </AppText>
    </Touchable>
  );
}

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
          <ColumnItem key={column.index} column={column} onPress={() => setEditedColumn(column)} />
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

const styles = StyleSheet.create({ item: { paddingVertical: SPACING.md } });
