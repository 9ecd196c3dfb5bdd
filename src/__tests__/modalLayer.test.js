import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import ModalLayer from '../design/ModalLayer.js';

test('a nested layer presents a second native modal only on Android', () => {
  render(
    <ModalLayer label="Outer" onClose={jest.fn()}>
      <ModalLayer label="Inner" onClose={jest.fn()}>
        <Text>Discard changes?</Text>
      </ModalLayer>
    </ModalLayer>,
  );
  expect(screen.getByText('Discard changes?')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
});
