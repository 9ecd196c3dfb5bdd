import { AccessibilityInfo } from 'react-native';
import IconButton from '../../design/IconButton.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.items;

/** Moves the entry at `index` of `count` by one step, and tells a screen reader where it went. */
export default function ReorderButtons({ title, index, count, onMove }) {
  function moveTo(toIndex) {
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(texts.moved(title, toIndex + 1, count));
  }

  return (
    <>
      <IconButton
        icon="arrow-up"
        color="primary"
        label={texts.moveUp(title)}
        isDisabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="primary"
        label={texts.moveDown(title)}
        isDisabled={index === count - 1}
        onPress={() => moveTo(index + 1)}
      />
    </>
  );
}
