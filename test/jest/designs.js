import { screen } from '@testing-library/react-native';
import { pressControl } from './interactions.js';
import { renderLocalApp } from './renderLocalApp.js';

export const HEADLINE_LABEL = 'Edit text: Meet Dana';

/** Renders the app and opens the Introduction template. `options` go to renderLocalApp. */
export async function openDesignEditor(options) {
  const services = await renderLocalApp(options);
  await pressControl('New design');
  await pressControl('Introduction template');
  await screen.findByLabelText(HEADLINE_LABEL);
  return services;
}
