import { screen } from '@testing-library/react-native';
import { strings } from '../../../src/i18n/strings.js';
import { fillField, pressControl } from '../../jest/interactions.js';

export async function completeOnboarding(role = 'candidate', displayName = 'Dana Reyes') {
  const { title, officeLabel } = strings.onboarding.role.options[role];
  await pressControl(title, 'radio');
  await fillField(officeLabel, 'City Council, Ward 3');
  await pressControl('Continue');
  await fillField('Your name', displayName);
  await fillField('Town or area', 'Dayton, OH');
  await pressControl('Continue');
  await pressControl('Transit', 'checkbox');
  await pressControl('Continue');
  await pressControl('Finish');
  await screen.findByLabelText('Home');
}
