import { uniqBy } from 'es-toolkit/array';
import { StyleSheet } from 'react-native';
import Chip from '../../../design/Chip.js';
import ChipGroup from '../../../design/ChipGroup.js';
import Touchable from '../../../design/Touchable.js';
import { RADII, SIZES } from '../../../design/tokens.js';
import { useColors } from '../../../design/useColors.js';
import { strings } from '../../../i18n/strings.js';
import ColorSwatch from '../../brand/ColorSwatch.js';

const text = strings.designs.text;

/** `value` is a palette name, so a later change to the brand kit recolours the text. Null is automatic. */
export default function TextColorOptions({ palette, value, onChange }) {
  const borderColor = useColors().primary;
  const colorNames = uniqBy(Object.keys(text.colors), (name) => palette[name]);
  return (
    <ChipGroup isScrollable>
      <Chip
        role="radio"
        label={text.automaticColor}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {colorNames.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={value === name}
          label={text.colors[name]}
          onPress={() => onChange(name)}
          style={[styles.option, value === name && { borderColor }]}
        >
          <ColorSwatch color={palette[name]} />
        </Touchable>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  option: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
