import { pick } from 'es-toolkit/object';
import { useForm } from 'react-hook-form';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useRoleState } from '../../hooks/roles/useRoleState.js';
import { strings } from '../../i18n/strings.js';
import { saveDates } from '../../stores/roles/saveDates.js';
import FormSheet from '../common/FormSheet.js';
import DateFields from './DateFields.js';

const text = strings.roles;

/** Edits the profile or plan dates in `names`. */
export default function DatesSheet({ names, hint, onClose }) {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const state = useRoleState();
  const storedElectionDate = state.profile.election_date;
  const form = useForm({ defaultValues: pick({ ...state.profile, ...state.plan }, names) });

  function handleSave(dates) {
    saveDates(workspace, state, dates);
    showSnackbar({ message: text.datesSaved });
  }

  return (
    <FormSheet title={text.dates} form={form} onSave={handleSave} onClose={onClose}>
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
      <DateFields
        control={form.control}
        names={names}
        requiredNames={storedElectionDate ? ['election_date'] : []}
        storedElectionDate={storedElectionDate}
        today={state.today}
      />
    </FormSheet>
  );
}
