import { useForm } from 'react-hook-form';
import { SEND_CHANNELS } from '../../../../functions/domain/contacts/channels.js';
import {
  MAX_LIST_NAME_LENGTH,
  MAX_LIST_SIZE,
} from '../../../../functions/domain/contacts/collections.js';
import { truncateText } from '../../../../functions/domain/text.js';
import AppText from '../../../design/AppText.js';
import Banner from '../../../design/Banner.js';
import FormField from '../../../design/FormField.js';
import IconButton from '../../../design/IconButton.js';
import ListGroup from '../../../design/ListGroup.js';
import ListItem from '../../../design/ListItem.js';
import ProgressBar from '../../../design/ProgressBar.js';
import Screen from '../../../design/Screen.js';
import SelectField from '../../../design/SelectField.js';
import { useContactLists } from '../../../hooks/contacts/useContactLists.js';
import { useScope } from '../../../hooks/useScope.js';
import { strings } from '../../../i18n/strings.js';
import GuardedButton from '../../common/GuardedButton.js';
import ContactScopeField from '../ContactScopeField.js';
import ImportColumns from './ImportColumns.js';
import ImportConsentFields from './ImportConsentFields.js';
import ImportOutcome from './ImportOutcome.js';

const text = strings.contacts.importFile;
const NO_LIST_ID = 'none';

/** Returns the list named after the file, which is new unless the file was imported before. */
function getFileList(lists, { importId, file }) {
  const baseName = file.file_name.replace(/\.\w+$/, '').replaceAll('_', ' ');
  const name = truncateText(baseName, MAX_LIST_NAME_LENGTH).trim() || text.defaultListName;
  return (
    lists.find((list) => list.name === name) ?? { id: importId, name, label: text.newList(name) }
  );
}

/** @param contactImport The result of useContactImport, once it has an `upload`. */
export default function ImportReview({ contactImport, initialListId }) {
  const { upload, progress, pickAction, remapAction, importAction } = contactImport;
  const { preview } = upload;
  const existingLists = useContactLists();
  const fileList = getFileList(existingLists, upload);
  const lists = [...new Set([fileList, ...existingLists])];
  const contactCount = preview.new_count + preview.merged_count;
  const errorMessage = importAction.errorMessage ?? pickAction.errorMessage;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      scope: useScope().scope,
      consent: { email: false, sms: false },
      wording: '',
      listId: initialListId ?? (contactCount > MAX_LIST_SIZE ? NO_LIST_ID : fileList.id),
    },
  });

  const submitImport = handleSubmit(({ scope, consent, wording, listId }) => {
    const list = lists.find(({ id }) => id === listId);
    return importAction.runAction({
      scope,
      consent_channels: SEND_CHANNELS.filter((channel) => consent[channel]),
      consent_wording: wording.trim(),
      list: list ? { id: list.id, name: list.name } : null,
    });
  });

  const footer = importAction.isRunning ? (
    <>
      <AppText variant="label" aria-live="polite">
        {progress ? text.progress(progress.written_count, progress.total_count) : text.importing}
      </AppText>
      <ProgressBar
        label={text.importing}
        value={progress?.written_count ?? 0}
        max={progress?.total_count ?? contactCount}
      />
    </>
  ) : (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <GuardedButton
        kind="server"
        label={text.submit(contactCount)}
        isLoading={remapAction.isRunning || pickAction.isRunning}
        disabledReason={contactCount === 0 ? text.nothingToImport : null}
        onPress={submitImport}
      />
    </>
  );

  return (
    <Screen title={text.title} footer={footer}>
      <ListGroup>
        <ListItem
          icon="document-text-outline"
          title={upload.file.file_name}
          subtitle={text.rowCount(contactCount + preview.rejected_count)}
          numberOfLines={2}
          accessory={
            <IconButton
              icon="swap-horizontal"
              color="primary"
              label={text.changeFile}
              isDisabled={importAction.isRunning}
              onPress={pickAction.runAction}
            />
          }
        />
      </ListGroup>
      {preview.sheet_names.length > 1 && (
        <SelectField
          label={text.sheet}
          options={preview.sheet_names.map((name) => ({ value: name, label: name }))}
          value={preview.sheet_name}
          onChange={(name) => remapAction.runAction({ sheet_name: name, column_roles: null })}
        />
      )}
      <ImportOutcome preview={preview} />
      {preview.opted_out_count > 0 && (
        <Banner tone="neutral" message={text.optedOut(preview.opted_out_count)} />
      )}
      <ImportConsentFields control={control} columns={preview.columns} />
      <FormField component={ContactScopeField} control={control} name="scope" />
      <FormField
        component={SelectField}
        control={control}
        name="listId"
        label={text.list}
        options={[
          ...lists.map(({ id, name, label = name }) => ({ value: id, label })),
          { value: NO_LIST_ID, label: text.noList },
        ]}
      />
      <ImportColumns
        columns={preview.columns}
        isInitiallyExpanded={contactCount === 0}
        onChange={(roles) => remapAction.runAction({ column_roles: roles })}
      />
    </Screen>
  );
}
