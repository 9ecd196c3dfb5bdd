import { useForm } from 'react-hook-form';
import {
  buildActionChanges,
  listPositions,
} from '../../../functions/domain/commitments/commitments.js';
import { MAX_ACTION_COUNT, PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import {
  MAX_ITEM_TEXT_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
} from '../../../functions/domain/page/editor/items.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import DateField from '../../design/DateField.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import SelectField from '../../design/SelectField.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useToday } from '../../hooks/home/useToday.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';
import FormSheet from '../common/FormSheet.js';

const { action: text, limitReached, untitled } = strings.home.commitments;

/** Adds an action to the page. With a `positionId`, the action backs that position. */
export default function RecordActionSheet({ initialValues, positionId = '', onDismiss, onClose }) {
  const { createId } = useServices();
  const showSnackbar = useSnackbar();
  const { today } = useToday();
  const [page, savePage] = useSingleton(PUBLIC_PAGE);
  const form = useForm({
    defaultValues: { title: '', text: '', date: today, positionId, ...initialValues },
  });
  const { control } = form;
  const options = listPositions(page).map(({ id, title }) => ({
    value: id,
    label: title || untitled,
  }));
  const isFull = page.actions.length >= MAX_ACTION_COUNT;

  function saveAction({ positionId: selectedPositionId, ...values }) {
    const action = { id: createId(), ...values };
    savePage(buildActionChanges(page, action, selectedPositionId));
    showSnackbar({ message: text.saved });
  }

  return (
    <FormSheet
      title={text.record}
      form={form}
      disabledReason={isFull && limitReached(MAX_ACTION_COUNT)}
      onSave={saveAction}
      onClose={onClose}
    >
      <AppText variant="caption" color="textSecondary">
        {text.hint}
      </AppText>
      <FormTextField
        control={control}
        name="title"
        rules={requireText(text.titleRequired)}
        label={text.titleLabel}
        placeholder={text.titlePlaceholder}
        maxLength={MAX_ITEM_TITLE_LENGTH}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        label={text.textLabel}
        maxLength={MAX_ITEM_TEXT_LENGTH}
      />
      <FormField component={DateField} control={control} name="date" label={text.dateLabel} />
      {options.length > 0 && (
        <FormField
          component={SelectField}
          control={control}
          name="positionId"
          label={text.commitmentLabel}
          options={[{ value: '', label: text.noCommitment }, ...options]}
        />
      )}
      {onDismiss && <Button variant="text" isCompact label={text.dismiss} onPress={onDismiss} />}
    </FormSheet>
  );
}
