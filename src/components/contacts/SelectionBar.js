import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_TAG_LENGTH } from '../../../functions/domain/contacts/collections.js';
import { mergeTags, parseTags } from '../../../functions/domain/contacts/contactText.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import Row from '../../design/Row.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { SPACING } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { useContactActions } from '../../hooks/contacts/useContactActions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import AddToListSheet from './AddToListSheet.js';
import NameSheet from './NameSheet.js';
import RecordConsentSheet from './RecordConsentSheet.js';
import TagChips from './TagChips.js';

const text = strings.contacts.selection;

/** Acts on the selected `contacts`. `listId` and `activeTag` each add an action that removes it. */
export default function SelectionBar({ contacts, listId, activeTag, onFinish }) {
  const colors = useColors();
  const actions = useContactActions();
  const showSnackbar = useSnackbar();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const ids = contacts.map(({ id }) => id);

  function finishSelection(snackbar) {
    onFinish();
    showSnackbar(snackbar);
  }

  function addTags(input) {
    actions.updateTags(ids, (tags) => mergeTags(tags, parseTags(input)));
    finishSelection({ message: text.tagged(ids.length) });
  }

  function removeTag() {
    actions.updateTags(ids, (tags) => tags.filter((tag) => tag !== activeTag));
    finishSelection({ message: text.untagged(ids.length) });
  }

  function recordConsent(grant) {
    finishSelection({ message: text.consentRecorded(actions.recordConsent(contacts, grant)) });
  }

  function removeFromList() {
    actions.removeFromList(listId, ids);
    finishSelection({
      message: text.removed(ids.length),
      actionLabel: strings.common.undo,
      onAction: () => actions.addToList(listId, ids),
    });
  }

  function deleteContacts() {
    onFinish();
    actions.deleteWithUndo(ids);
  }

  const exportAction = useAsyncAction(() => actions.exportContacts(contacts));
  const addToListAction = useAsyncAction((list) => {
    if (list.id) actions.addToList(list.id, ids);
    else actions.createList(list.name, ids);
    finishSelection({ message: text.added(ids.length, list.name) });
  });

  return (
    <Row
      wrap
      justify="flex-end"
      gap="xs"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <IconButton icon="close" label={strings.common.cancel} onPress={onFinish} />
      <AppText variant="label" aria-live="polite" style={styles.count}>
        {text.count(ids.length)}
      </AppText>
      {ids.length > 0 && (
        <IconButton icon="share-outline" label={text.export} onPress={exportAction.runAction} />
      )}
      <Button
        isCompact
        label={text.actions}
        isDisabled={ids.length === 0}
        onPress={() => setSheetName('menu')}
      />
      <MenuSheet
        title={text.count(ids.length)}
        isOpen={sheetName === 'menu'}
        onClose={closeSheet}
        items={[
          { icon: 'pricetag-outline', title: text.tag, onPress: () => setSheetName('tag') },
          activeTag && {
            icon: 'close-circle-outline',
            title: text.untag(activeTag),
            onPress: removeTag,
          },
          { icon: 'people-outline', title: text.addToList, onPress: () => setSheetName('list') },
          listId && {
            icon: 'person-remove-outline',
            title: text.removeFromList,
            onPress: removeFromList,
          },
          {
            icon: 'checkmark-circle-outline',
            title: text.recordConsent,
            onPress: () => setSheetName('consent'),
          },
          {
            icon: 'trash-outline',
            tone: 'error',
            title: strings.common.delete,
            onPress: deleteContacts,
          },
        ]}
      />
      {sheetName === 'tag' && (
        <NameSheet
          title={text.tag}
          label={text.tagLabel}
          requiredMessage={text.tagRequired}
          maxLength={MAX_TAG_LENGTH}
          onSubmit={addTags}
          onClose={closeSheet}
        >
          <TagChips onSelect={addTags} />
        </NameSheet>
      )}
      {sheetName === 'list' && (
        <AddToListSheet onSelect={addToListAction.runAction} onClose={closeSheet} />
      )}
      {sheetName === 'consent' && (
        <RecordConsentSheet onSubmit={recordConsent} onClose={closeSheet} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  count: { flexGrow: 1 },
});
