import { useController } from 'react-hook-form';
import TextField from './TextField.js';

/** A TextField bound to react-hook-form, with its validation error beside it. */
export default function FormTextField({ control, name, rules, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
