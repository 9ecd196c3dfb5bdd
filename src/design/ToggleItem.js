import ListItem from './ListItem.js';
import Toggle from './Toggle.js';

export default function ToggleItem({ value, isDisabled, onChange, ...itemProps }) {
  const toggle = (
    <Toggle label={itemProps.title} value={value} isDisabled={isDisabled} onChange={onChange} />
  );
  return <ListItem {...itemProps} accessory={toggle} />;
}
