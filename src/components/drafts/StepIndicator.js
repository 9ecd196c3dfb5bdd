import { StyleSheet, View } from 'react-native';
import AppText from '../../design/AppText.js';
import Row from '../../design/Row.js';
import Touchable from '../../design/Touchable.js';
import { SIZES, SPACING } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';

const STEPS_NEEDING_TEXT = ['adapt', 'publish'];

/** `labels` maps each step, in order, to its name. */
export default function StepIndicator({ labels, currentStep, hasText, onSelect }) {
  const colors = useColors();
  const steps = Object.keys(labels);
  const currentIndex = steps.indexOf(currentStep);
  return (
    <Row role="tablist" style={styles.steps}>
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            key={step}
            role="tab"
            label={labels[step]}
            aria-selected={isCurrent}
            disabled={!hasText && STEPS_NEEDING_TEXT.includes(step)}
            onPress={() => onSelect(step)}
            style={styles.step}
          >
            <View
              style={[
                styles.bar,
                { backgroundColor: index <= currentIndex ? colors.primary : colors.border },
              ]}
            />
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {labels[step]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  // The steps are equally wide until large text makes a label outgrow minWidth.
  step: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  bar: { height: 4, borderRadius: 2 },
});
