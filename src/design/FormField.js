import { useController } from 'react-hook-form';

/** Binds a control that takes `value`, `onChange` and `error` to react-hook-form. */
export default function FormField({ component: Component, control, name, rules, ...props }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Component value={value} onChange={onChange} error={fieldState.error?.message} {...props} />
  );
}
