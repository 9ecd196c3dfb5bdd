import { fireEvent, render, screen } from '@testing-library/react-native';
import Snackbar from '../design/Snackbar.js';
import SnackbarProvider from '../design/SnackbarProvider.js';
import TextField from '../design/TextField.js';

describe.each([false, true])('a field with maxLength 5 and multiline %s', (multiline) => {
  function changeText(value, text) {
    const onChangeText = jest.fn();
    render(
      <SnackbarProvider>
        <TextField
          label="Title"
          maxLength={5}
          multiline={multiline}
          value={value}
          onChangeText={onChangeText}
        />
        <Snackbar />
      </SnackbarProvider>,
    );
    fireEvent.changeText(screen.getByLabelText('Title'), text);
    return onChangeText;
  }

  test('accepts text at the limit', () => {
    expect(changeText('Bus', 'Buses')).toHaveBeenCalledWith('Buses');
  });

  test('refuses a longer paste with a message that names the limit', () => {
    expect(changeText('Bus', 'Bus 12')).not.toHaveBeenCalled();
    expect(screen.getByText(/limit of 5 characters/)).toBeVisible();
  });

  test('lets a value that is already too long be shortened', () => {
    expect(changeText('Night bus', 'Night bu')).toHaveBeenCalledWith('Night bu');
  });
});
