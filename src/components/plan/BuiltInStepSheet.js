import { useState } from 'react';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import DateField from '../../design/DateField.js';
import { useStepChanges } from '../../hooks/plan/useStepChanges.js';
import { strings } from '../../i18n/strings.js';
import StepActions from './StepActions.js';
import StepTips from './StepTips.js';

const text = strings.plan;

/** Explains a built-in step. A new due date is saved at once. */
export default function BuiltInStepSheet({ step, planId, onClose }) {
  const { saveStep, completeStep } = useStepChanges(planId);
  const [dueDate, setDueDate] = useState(step.dueDate);

  function handleDateChange(date) {
    setDueDate(date);
    saveStep(step, { due_date: date });
  }

  function handleComplete() {
    onClose();
    completeStep(step);
  }

  return (
    <BottomSheet
      title={step.title}
      footer={step.status === 'open' && <Button label={text.markDone} onPress={handleComplete} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">{step.note}</AppText>
      <StepTips templateId={step.templateId} />
      <DateField label={text.dueDateLabel} value={dueDate} onChange={handleDateChange} />
      <StepActions step={{ ...step, dueDate }} planId={planId} onClose={onClose} />
    </BottomSheet>
  );
}
