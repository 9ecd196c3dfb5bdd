// A second entry point for the preview's bundler. It draws every template with the app's renderer,
// in the format and brand kit that the URL's query names.

import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { buildScene } from '../../functions/domain/designs/scene/buildScene.js';
import DesignCanvas from '../../src/components/designs/canvas/DesignCanvas.js';
import { useBrandFonts } from '../../src/hooks/brand/useBrandFonts.js';
import { BRAND_KITS, buildTemplateCases, CONTENT_CASES } from './cases.js';

const SHEET_WIDTH = 2000;
const GAP = 12;

function ContactSheets() {
  const query = new URLSearchParams(window.location.search);
  const options = { format: query.get('format'), brandKit: BRAND_KITS[query.get('kit')] };
  if (!useBrandFonts()) return null;
  return CONTENT_CASES.map((contentCase, index) => (
    <View key={index} testID="contact-sheet" style={styles.sheet}>
      {buildTemplateCases({ ...options, ...contentCase }).map(({ design, resources }) => {
        const columnCount = design.height > design.width ? 7 : 5;
        const width = Math.floor((SHEET_WIDTH - GAP) / columnCount) - GAP;
        return (
          <DesignCanvas
            key={design.template_id}
            scene={buildScene(design, resources)}
            width={width}
          />
        );
      })}
    </View>
  ));
}

const styles = StyleSheet.create({
  sheet: {
    width: SHEET_WIDTH,
    padding: GAP,
    gap: GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: '#B9B5AB',
  },
});

registerRootComponent(ContactSheets);
