import { useState } from 'react';
import {
  convertToHsl,
  formatHexColor,
  parseHexColor,
} from '../../../functions/domain/brand/colors.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';
import ColorChannelSlider from './ColorChannelSlider.js';
import ColorSwatch from './ColorSwatch.js';

const text = strings.brand.picker;

export default function ColorPickerSheet({ title, initialColor, onConfirm, onClose }) {
  // HSL is kept beside the hex text, because converting a grey back would lose the hue.
  const [{ hexText, hsl }, setValue] = useState({
    hexText: initialColor,
    hsl: convertToHsl(initialColor),
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const color = parseHexColor(hexText);

  function changeHexText(value) {
    const typedColor = parseHexColor(value);
    setValue({ hexText: value, hsl: typedColor ? convertToHsl(typedColor) : hsl });
  }

  function submitColor() {
    setWasSubmitted(true);
    if (color === null) return;
    onConfirm(color);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={text.confirm} onPress={submitColor} />}
    >
      <TextField
        label={text.hex}
        value={hexText}
        error={wasSubmitted && color === null ? text.hexError : null}
        leading={<ColorSwatch color={color ?? formatHexColor(hsl)} size={34} />}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeHexText}
        onSubmitEditing={submitColor}
      />
      {Object.keys(text.channels).map((channel) => (
        <ColorChannelSlider
          key={channel}
          channel={channel}
          hsl={hsl}
          onChange={(value) => setValue({ hexText: formatHexColor(value), hsl: value })}
        />
      ))}
    </BottomSheet>
  );
}
