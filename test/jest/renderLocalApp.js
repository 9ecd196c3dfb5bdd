// Renders the real App on a fake device and an in-memory backend. It needs no emulator.

import { render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import { getDevConfig } from '../../dev/connectEmulators.js';
import { createFakeBackend } from '../fakes/createFakeBackend.js';
import { createFakeDevice } from '../fakes/device/index.js';

/**
 * Resolves to the services once Home's tab is shown. Options other than `services`, which replaces
 * single services, go to createFakeBackend.
 */
export async function renderLocalApp({ services: overrides, ...backendOptions } = {}) {
  const device = { ...createFakeDevice(), ...overrides };
  const backend = createFakeBackend({ now: device.clock.now(), ...backendOptions });
  const services = { config: getDevConfig(), backend, ...device };
  render(<App services={services} />);
  await screen.findByLabelText('Home', { includeHiddenElements: true });
  return services;
}

/** Backgrounds and closes the app, then starts it again on the same device. */
export async function restartApp(services) {
  services.appLifecycle.emit(false);
  screen.unmount();
  await new Promise((resolve) => setTimeout(resolve));
  services.appLifecycle.emit(true);
  render(<App services={services} />);
}
