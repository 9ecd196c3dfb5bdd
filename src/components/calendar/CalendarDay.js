import { StyleSheet, View } from 'react-native';
import AppText from '../../design/AppText.js';
import Touchable from '../../design/Touchable.js';
import { RADII, SIZES } from '../../design/tokens.js';
import { useColors } from '../../design/useColors.js';
import { formatCalendarDate, formatNumber } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

/** The `dayComponent` of react-native-calendars. */
export default function CalendarDay({ date, marking = {}, onPress }) {
  const colors = useColors();
  const { entryCount = 0, isSelected = false, isToday = false } = marking;
  const dotColor = isSelected ? colors.onPrimary : colors.primary;
  return (
    <Touchable
      label={strings.calendar.dayLabel(formatCalendarDate(date.dateString, 'weekday'), entryCount)}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        isToday && { borderColor: colors.primary },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {formatNumber(date.day)}
      </AppText>
      <View style={[styles.dot, entryCount > 0 && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.small,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
});
