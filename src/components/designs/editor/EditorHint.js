import { StyleSheet, View } from 'react-native';
import AppText from '../../../design/AppText.js';
import Banner from '../../../design/Banner.js';
import { SPACING } from '../../../design/tokens.js';
import { useAsset } from '../../../hooks/assets/useAsset.js';
import { getImageIds } from '../../../hooks/designs/useScene.js';
import { describeError } from '../../../i18n/describeError.js';
import { strings } from '../../../i18n/strings.js';

const text = strings.designs.editor;

function findWarning(scene, imageError) {
  if (imageError) return describeError(imageError);
  return scene.elements.some(({ isHardToRead }) => isHardToRead) ? text.hardToRead : null;
}

/** The line under the canvas: a problem with the design, or else how to edit it. */
export default function EditorHint({ design, resources, scene }) {
  const { photoId, logoId } = getImageIds(design, resources);
  const photoError = useAsset(photoId).error;
  const logoError = useAsset(logoId).error;
  const warning = findWarning(scene, photoError ?? logoError);
  return (
    <View style={styles.hint}>
      {warning ? (
        <Banner message={warning} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {design.format === 'story' ? text.storyHint : text.hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
