import { uniq } from 'es-toolkit/array';
import { useWatch } from 'react-hook-form';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { inferEventType } from '../../../functions/domain/calendar/inferEventType.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import SelectField from '../../design/SelectField.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';

const text = strings.calendar.editor;
const buildOptions = (values, labels) =>
  values.map((value) => ({ value, label: labels[value] ?? value }));

export default function DetailFields({ form: { control, getValues, setValue }, isNew }) {
  const { scopes } = useScope();
  const { country } = useProfile();
  const [scope, type] = useWatch({ control, name: ['scope', 'type'] });
  const { eventTypes } = SCOPE_TABLE[scope];
  const typeLabels = { ...strings.roles.eventTypes, ...text.typesByCountry[country] };

  /** A new event's type follows its title until the user chooses another. */
  function changeTitle(title) {
    if (isNew && getValues('type') === inferEventType(getValues('title'), eventTypes)) {
      setValue('type', inferEventType(title, eventTypes));
    }
    setValue('title', title, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      {scopes.length > 1 && (
        <FormField
          component={SegmentedControl}
          control={control}
          name="scope"
          options={buildOptions(scopes, strings.roles.scopes)}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={text.title}
        maxLength={EVENTS.fields.title.maxSize}
        rules={requireText(text.titleRequired)}
        onChangeText={changeTitle}
      />
      <FormField
        component={SelectField}
        control={control}
        name="type"
        label={text.type}
        options={buildOptions(uniq([...eventTypes, type]), typeLabels)}
      />
      <FormTextField
        control={control}
        name="location"
        label={text.location}
        maxLength={EVENTS.fields.location.maxSize}
      />
    </>
  );
}
