import { uniqBy } from 'es-toolkit/array';
import { memo, useState } from 'react';
import { truncateText } from '../../../functions/domain/text.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import { strings } from '../../i18n/strings.js';
import PlaceholderSheet from './PlaceholderSheet.js';

const text = strings.assistant.factCheck;
const COLLAPSED_MARK_COUNT = 3;
const MAX_EXCERPT_LENGTH = 80;

function describeMark({ type, excerpt }) {
  const describeExcerpt = text[type] ?? text.claim;
  const isTooLong = excerpt.length > MAX_EXCERPT_LENGTH;
  return describeExcerpt(isTooLong ? `${truncateText(excerpt, MAX_EXCERPT_LENGTH)}…` : excerpt);
}

/** One line for each distinct mark, with the action that clears it. */
function FactCheckList({ marks, onConfirm, onFill, isInitiallyExpanded = false }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [openPlaceholder, setOpenPlaceholder] = useState(null);
  const distinctMarks = uniqBy(marks, (mark) => mark.text);
  const visibleMarks = isExpanded ? distinctMarks : distinctMarks.slice(0, COLLAPSED_MARK_COUNT);
  const hiddenCount = distinctMarks.length - visibleMarks.length;
  if (marks.length === 0) return null;

  function getBannerProps(mark) {
    if (mark.type === 'solicitation') return { tone: 'error' };
    if (mark.type === 'placeholder') {
      return {
        icon: 'create',
        actionLabel: text.fillIn,
        onAction: () => setOpenPlaceholder(mark.text),
      };
    }
    return { actionLabel: text.confirm, onAction: () => onConfirm(mark.text) };
  }

  return (
    <Column gap="sm">
      {visibleMarks.map((mark) => (
        <Banner key={mark.text} message={describeMark(mark)} {...getBannerProps(mark)} />
      ))}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={text.showMore(hiddenCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {openPlaceholder && (
        <PlaceholderSheet
          placeholder={openPlaceholder}
          onSubmit={(value) => onFill(openPlaceholder, value)}
          onClose={() => setOpenPlaceholder(null)}
        />
      )}
    </Column>
  );
}

export default memo(FactCheckList);
