import { StyleSheet, View } from 'react-native';
import { DRAFT_STEPS } from '../../../functions/domain/drafts/collections.js';
import AppText from '../../design/AppText.js';
import Row from '../../design/Row.js';
import Touchable from '../../design/Touchable.js';
import { SIZES, SPACING } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

const STEPS_NEEDING_TEXT = ['adapt', 'publish'];

export default function StepIndicator({ currentStep, hasText, onSelect }) {
  const colors = useColors();
  const currentIndex = DRAFT_STEPS.indexOf(currentStep);
  return (
    <Row role="tablist" style={styles.steps}>
      {DRAFT_STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            key={step}
            role="tab"
            label={strings.drafts.steps[step]}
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
              {strings.drafts.steps[step]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  step: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', gap: SPACING.sm },
  bar: { height: 4, borderRadius: 2 },
});
