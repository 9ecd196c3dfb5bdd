import Card from '../../design/Card.js';
import { useColors } from '../../design/useColors.js';
import { strings } from '../../i18n/strings.js';

/** Reserves the `height` of a card that is loading, so the content below it does not move. */
export default function PlaceholderCard({ height }) {
  const { surfaceMuted } = useColors();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={{ height, backgroundColor: surfaceMuted, borderColor: surfaceMuted }}
    />
  );
}
