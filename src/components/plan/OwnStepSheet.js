import { useForm } from 'react-hook-form';
import { PLAN_STEPS } from '../../../functions/domain/plan/collections.js';
import DateField from '../../design/DateField.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useStepChanges } from '../../hooks/plan/useStepChanges.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';
import FormSheet from '../common/FormSheet.js';
import StepActions from './StepActions.js';

const text = strings.plan;

/** Adds or edits the user's own step. A `step` without an `id` is new. */
export default function OwnStepSheet({ step, planId, onClose }) {
  const { saveStep } = useStepChanges(planId);
  const showSnackbar = useSnackbar();
  const form = useForm({
    defaultValues: { title: step.title, note: step.note, due_date: step.dueDate },
  });
  const { control } = form;
  // An action closes the sheet, which would discard unsaved changes.
  const hasActions = !form.formState.isDirty && Boolean(step.id);

  function handleSave(values) {
    saveStep(step, values);
    showSnackbar({ message: text.stepSaved(values.due_date) });
  }

  return (
    <FormSheet
      title={step.id ? text.editStep : text.addStep}
      form={form}
      onSave={handleSave}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        rules={requireText(text.titleRequired)}
        label={text.titleLabel}
        maxLength={PLAN_STEPS.fields.title.maxSize}
      />
      <FormTextField
        control={control}
        name="note"
        label={text.noteLabel}
        maxLength={PLAN_STEPS.fields.note.maxSize}
      />
      <FormField
        component={DateField}
        control={control}
        name="due_date"
        label={text.dueDateLabel}
      />
      {hasActions && <StepActions step={step} planId={planId} onClose={onClose} />}
    </FormSheet>
  );
}
