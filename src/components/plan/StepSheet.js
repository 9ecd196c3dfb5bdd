import { useForm } from 'react-hook-form';
import { PLAN_STEPS } from '../../../functions/domain/plan/collections.js';
import AppText from '../../design/AppText.js';
import DateField from '../../design/DateField.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useStepSaver } from '../../hooks/plan/useStepSaver.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';
import FormSheet from '../home/FormSheet.js';
import StepActions from './StepActions.js';

const text = strings.plan;

/** Adds or edits the user's own step, or moves a built-in one. A `step` without an `id` is new. */
export default function StepSheet({ step, planId, onClose }) {
  const saveStep = useStepSaver(planId);
  const showSnackbar = useSnackbar();
  const isOwnStep = step.templateId === null;
  const textValues = isOwnStep && { title: step.title, note: step.note };
  const form = useForm({ defaultValues: { ...textValues, due_date: step.dueDate } });
  const { control } = form;
  const ownStepTitle = step.id ? text.editStep : text.addStep;
  // An action closes the sheet, which would discard unsaved changes.
  const hasActions = !form.formState.isDirty && Boolean(step.id);

  function handleSave(values) {
    saveStep(step, values);
    showSnackbar({ message: text.stepSaved(values.due_date) });
  }

  return (
    <FormSheet
      title={isOwnStep ? ownStepTitle : step.title}
      form={form}
      onSave={handleSave}
      onClose={onClose}
    >
      {isOwnStep ? (
        <>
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
        </>
      ) : (
        <AppText color="textSecondary">{step.note}</AppText>
      )}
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
