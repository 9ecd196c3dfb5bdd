import { fillField, pressControl } from './interactions.js';

/** Opens the DateField with `label` and picks `date`, as 'YYYY-MM-DD'. */
export async function pickDate(label, date) {
  await pressControl(new RegExp(`^${label}:`));
  await fillField('Pick a date', date);
}
