import { uniq } from 'es-toolkit/array';
import { useWatch } from 'react-hook-form';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import SelectField from '../../design/SelectField.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';

const text = strings.calendar.editor;
const buildOptions = (values, labels) =>
  values.map((value) => ({ value, label: labels[value] ?? value }));

export default function DetailFields({ control }) {
  const { scopes } = useScope();
  const [scope, type] = useWatch({ control, name: ['scope', 'type'] });
  const types = uniq([...SCOPE_TABLE[scope].eventTypes, type]);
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
      />
      <FormField
        component={SelectField}
        control={control}
        name="type"
        label={text.type}
        options={buildOptions(types, strings.roles.eventTypes)}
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
