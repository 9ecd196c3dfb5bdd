import { isEqual } from 'es-toolkit/predicate';
import { StyleSheet, View } from 'react-native';
import { BRAND_PALETTES } from '../../../functions/domain/brand/palettes.js';
import Row from '../../design/Row.js';
import Touchable from '../../design/Touchable.js';
import { RADII, SIZES } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

export default function PaletteOptions({ colors, onChange }) {
  const { primary, borderStrong } = useColors();
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={strings.brand.palettes}>
      {Object.entries(BRAND_PALETTES).map(([id, palette]) => {
        const isSelected = isEqual(palette, colors);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            label={strings.brand.paletteNames[id]}
            onPress={() => onChange(palette)}
            style={[styles.option, isSelected && { borderColor: primary }]}
          >
            <View style={[styles.stripes, { borderColor: borderStrong }]}>
              {palette.map((color, index) => (
                <View key={color} style={{ flex: index === 0 ? 2 : 1, backgroundColor: color }} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '22%',
    flexGrow: 1,
    height: SIZES.button,
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
  stripes: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.small,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
