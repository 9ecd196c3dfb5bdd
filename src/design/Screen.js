import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ScreenHeader from './ScreenHeader.js';
import Snackbar from './Snackbar.js';
import { SPACING } from './tokens.js';
import { useColors } from './useColors.js';

/**
 * The frame of every screen: safe areas, header, content, and a `footer` that stays above the
 * keyboard. `toolbar` stays below the header. For content that scrolls by itself, such as a
 * FlashList, pass `isScrollable={false}`; it then gets no padding. `onBack={null}` hides Back.
 */
export default function Screen({
  title,
  overline,
  trailing,
  onBack,
  toolbar,
  footer,
  isScrollable = true,
  scrollKey,
  scrollProps,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const defaultOnBack = !isTab && navigation?.canGoBack() ? navigation.goBack : null;
  const handleBack = onBack === undefined ? defaultOnBack : onBack;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: Math.max(insets.top, SPACING.sm) },
      ]}
    >
      {Boolean(title || handleBack || trailing) && (
        <ScreenHeader title={title} overline={overline} trailing={trailing} onBack={handleBack} />
      )}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <Snackbar />
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: bottomInset + SPACING.md,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs, gap: SPACING.sm },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
    gap: SPACING.md,
  },
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    gap: SPACING.sm,
  },
});
