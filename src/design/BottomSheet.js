import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../i18n/strings.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import ModalLayer from './ModalLayer.js';
import Row from './Row.js';
import Snackbar from './Snackbar.js';
import { RADII, SPACING } from './tokens.js';
import { useColors } from './useColors.js';
import { useEntranceStyle } from './useEntranceStyle.js';

/**
 * A modal panel that Android's back button, the backdrop and the close button dismiss.
 * iOS presents one modal from a parent at a time, so render a second sheet inside the first.
 */
export default function BottomSheet({ title, isOpen = true, onClose, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fadeStyle = useEntranceStyle('fade');
  const slideStyle = useEntranceStyle('slide');
  if (!isOpen) return null;
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <Row style={styles.header}>
            <AppText variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={strings.common.close} onPress={onClose} />
          </Row>
          <View style={styles.body}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            <Snackbar />
          </View>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  body: { flexShrink: 1 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.md },
  title: { flex: 1, fontSize: 22, lineHeight: 28 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
  footer: { gap: SPACING.sm },
});
