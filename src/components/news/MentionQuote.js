import { StyleSheet, Text } from 'react-native';
import AppText from '../../design/AppText.js';
import { FONT_FAMILIES } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';

/** Shows an article's `mention_context` with the name highlighted. */
export default function MentionQuote({ context: { text, start, end }, ...textProps }) {
  const colors = useColors();
  return (
    <AppText color="textSecondary" {...textProps}>
      {text.slice(0, start)}
      <Text style={[styles.name, { color: colors.text, backgroundColor: colors.warningContainer }]}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </AppText>
  );
}

const styles = StyleSheet.create({ name: { fontFamily: FONT_FAMILIES.extraBold } });
