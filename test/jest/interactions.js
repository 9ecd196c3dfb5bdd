// What a user does, by accessible name. Each waits for its control to appear.

import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name) {
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
}
