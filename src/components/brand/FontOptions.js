import { StyleSheet } from 'react-native';
import { BRAND_FONTS } from '../../../functions/domain/brand/fonts.js';
import { DESIGN_FONT_FAMILIES } from '../../../functions/domain/designs/text/fontFamilies.js';
import AppText from '../../design/AppText.js';
import Icon from '../../design/Icon.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useBrandFonts } from '../../hooks/brand/useBrandFonts.js';
import { strings } from '../../i18n/strings.js';

export default function FontOptions({ value, onChange }) {
  const areFontsReady = useBrandFonts();
  return (
    <ListGroup>
      {Object.values(BRAND_FONTS).map(({ id, label }) => (
        <ListItem
          key={id}
          role="radio"
          aria-checked={id === value}
          label={label}
          title={label}
          subtitle={strings.brand.fontMoods[id]}
          leading={
            <AppText
              aria-hidden
              allowFontScaling={false}
              style={[
                styles.specimen,
                areFontsReady && { fontFamily: DESIGN_FONT_FAMILIES[id].heading },
              ]}
            >
              {strings.brand.fontSpecimen}
            </AppText>
          }
          trailing={
            <Icon
              name={id === value ? 'checkmark-circle' : 'ellipse-outline'}
              color="primary"
              size={26}
            />
          }
          onPress={() => onChange(id)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  specimen: { minWidth: 42, flexShrink: 0, fontSize: 28, lineHeight: 42 },
});
