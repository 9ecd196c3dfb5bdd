import { useMemo } from 'react';
import { buildDiffExcerpt } from '../../../functions/domain/page/editor/diffExcerpt.js';
import AppText from '../../design/AppText.js';
import Column from '../../design/Column.js';
import IconTile from '../../design/IconTile.js';
import Row from '../../design/Row.js';
import { SPACING } from '../../design/tokens.js';
import { strings } from '../../i18n/strings.js';
import { describeChange } from './describeChange.js';

const PART_PROPS = {
  unchanged: { variant: 'caption', color: 'textSecondary' },
  added: { variant: 'captionStrong', color: 'success' },
  removed: {
    variant: 'caption',
    color: 'textSecondary',
    style: { textDecorationLine: 'line-through' },
  },
};

function renderPart({ type, text }, index, parts) {
  const isReplacement = type === 'added' && parts[index - 1]?.type === 'removed';
  return (
    <AppText key={index} {...PART_PROPS[type]}>
      {isReplacement ? ` ${text}` : text}
    </AppText>
  );
}

export default function ChangeItem({ change, positionsHeading }) {
  const { icon, title, beforeText, afterText } = describeChange(change, positionsHeading);
  // Text that is new as a whole is compared with itself, so it is shown without highlights.
  const parts = useMemo(
    () => buildDiffExcerpt(beforeText || afterText, afterText),
    [beforeText, afterText],
  );
  const spokenParts = parts.map(({ type, text }) => strings.page.changes.spokenParts[type] + text);

  return (
    <Row
      accessible
      role="group"
      aria-label={[title, ...spokenParts].join('. ')}
      gap="md"
      style={{ paddingVertical: SPACING.md }}
    >
      <IconTile name={icon} />
      <Column gap="none" flex={1}>
        <AppText variant="bodyStrong">{title}</AppText>
        {parts.length > 0 && <AppText variant="caption">{parts.map(renderPart)}</AppText>}
      </Column>
    </Row>
  );
}
