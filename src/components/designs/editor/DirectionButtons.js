import IconButton from '../../../design/IconButton.js';
import { strings } from '../../../i18n/strings.js';

const DIRECTIONS = {
  left: { icon: 'arrow-back', x: -1, y: 0 },
  up: { icon: 'arrow-up', x: 0, y: -1 },
  down: { icon: 'arrow-down', x: 0, y: 1 },
  right: { icon: 'arrow-forward', x: 1, y: 0 },
};

/** The button alternative to dragging. `onMove` receives a translation `distance` long. */
export default function DirectionButtons({ distance, onMove }) {
  return Object.entries(DIRECTIONS).map(([direction, { icon, x, y }]) => (
    <IconButton
      key={direction}
      icon={icon}
      label={strings.designs.editor.directions[direction]}
      onPress={() => onMove({ x: x * distance, y: y * distance })}
    />
  ));
}
