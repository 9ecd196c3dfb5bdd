import { findDateProblem } from '../../../functions/domain/roles/findDateProblem.js';
import DateField from '../../design/DateField.js';
import FormField from '../../design/FormField.js';
import { strings } from '../../i18n/strings.js';

const text = strings.roles;

/**
 * Form fields for the profile or plan dates in `names`.
 *
 * @param pastNames The dates that must not be after `today`.
 * @param storedElectionDate Stays valid after it has passed, so the other dates can still be edited.
 */
export default function DateFields({
  control,
  names,
  requiredNames = [],
  pastNames = [],
  storedElectionDate,
  today,
}) {
  function validateDate(name, values) {
    if (!values[name] && requiredNames.includes(name)) return text.dateProblems.required;
    if (values[name] > today && pastNames.includes(name)) return text.dateProblems.in_future;
    if (name === 'election_date' && values[name] === storedElectionDate) return true;
    return text.dateProblems[findDateProblem(name, values, today)] ?? true;
  }

  return names.map((name) => (
    <FormField
      key={name}
      component={DateField}
      control={control}
      name={name}
      rules={{ validate: (date, values) => validateDate(name, values) }}
      label={text.dateLabels[name]}
      isClearable={!requiredNames.includes(name)}
    />
  ));
}
