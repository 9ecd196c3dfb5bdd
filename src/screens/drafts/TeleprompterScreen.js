import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import {
  countSpokenWords,
  getSpeakingSeconds,
} from '../../../functions/domain/drafts/speakingTime.js';
import TeleprompterButton from '../../components/drafts/longForm/TeleprompterButton.js';
import AppText from '../../design/AppText.js';
import Column from '../../design/Column.js';
import Row from '../../design/Row.js';
import { FONT_FAMILIES, SPACING, THEMES } from '../../design/tokens.js';
import { useAutoScroll } from '../../hooks/assistant/useAutoScroll.js';
import { useSpeakingPace } from '../../hooks/assistant/useSpeakingPace.js';
import { useWakeLock } from '../../hooks/assistant/useWakeLock.js';
import { useDeviceValue } from '../../hooks/useDeviceValue.js';
import { useRecord } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.longForm.teleprompter;
const colors = THEMES.dark;
const PACE = { min: 70, max: 220, step: 10 };
const FONT_SIZES = [32, 40, 50, 26];
/** The reading line's distance from the top, as a fraction of the text area's height. */
const READING_LINE_POSITION = 0.25;

export default function TeleprompterScreen({ route, navigation }) {
  const insets = useSafeAreaInsets();
  const body = useRecord(DRAFTS, route.params.draftId)?.body ?? '';
  const [pace, setPace] = useSpeakingPace();
  const [sizeIndex, setSizeIndex] = useDeviceValue('teleprompter_size_index', 0);
  const wordCount = useMemo(() => countSpokenWords(body), [body]);
  const { isRunning, viewportHeight, remainingSeconds, scrollToStart, toggleRunning, scrollProps } =
    useAutoScroll(getSpeakingSeconds(wordCount, pace));
  useWakeLock();

  const fontSize = FONT_SIZES[sizeIndex];
  const lineHeight = Math.round(1.4 * fontSize);
  const readingLineTop = READING_LINE_POSITION * viewportHeight;
  // One text view for each paragraph, because iOS does not draw a view past a certain height.
  const paragraphs = useMemo(
    () =>
      body.match(/\S.*/g)?.map((paragraph, index) => (
        <AppText
          key={index}
          maxFontSizeMultiplier={1.3}
          style={[styles.speech, { fontSize, lineHeight }]}
        >
          {paragraph}
        </AppText>
      )),
    [body, fontSize, lineHeight],
  );
  const textLayout = {
    gap: lineHeight / 2,
    paddingTop: readingLineTop,
    paddingBottom: Math.max(0, viewportHeight - readingLineTop - lineHeight),
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar hidden />
      <Row justify="space-between" style={styles.bar}>
        <TeleprompterButton icon="close" label={text.close} onPress={navigation.goBack} />
        <AppText variant="label" align="center" style={styles.caption}>
          {text.remaining(remainingSeconds)}
        </AppText>
        <Row>
          <TeleprompterButton
            icon="play-skip-back-outline"
            label={text.restart}
            onPress={scrollToStart}
          />
          <TeleprompterButton
            icon="text-outline"
            label={text.textSize}
            onPress={() => setSizeIndex((sizeIndex + 1) % FONT_SIZES.length)}
          />
        </Row>
      </Row>
      <Column flex={1}>
        <ScrollView {...scrollProps} showsVerticalScrollIndicator={false}>
          <Pressable accessible={false} onPress={toggleRunning} style={[styles.text, textLayout]}>
            {paragraphs}
          </Pressable>
        </ScrollView>
        <View style={[styles.readingLine, { top: readingLineTop, height: lineHeight }]} />
      </Column>
      <Column gap="sm" align="center" style={styles.bar}>
        <Row gap="xl">
          <TeleprompterButton
            icon="remove"
            label={text.slower}
            isDisabled={pace <= PACE.min}
            onPress={() => setPace(pace - PACE.step)}
          />
          <TeleprompterButton
            isPrimary
            icon={isRunning ? 'pause' : 'play'}
            label={isRunning ? text.pause : text.start}
            onPress={toggleRunning}
          />
          <TeleprompterButton
            icon="add"
            label={text.faster}
            isDisabled={pace >= PACE.max}
            onPress={() => setPace(pace + PACE.step)}
          />
        </Row>
        <AppText variant="label" aria-live="polite" style={styles.caption}>
          {text.pace(pace)}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  caption: { color: colors.textSecondary },
  text: { paddingHorizontal: SPACING.xl },
  speech: { color: colors.text, fontFamily: FONT_FAMILIES.bold },
  readingLine: {
    position: 'absolute',
    left: 6,
    width: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
});
