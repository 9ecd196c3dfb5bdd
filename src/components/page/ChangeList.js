import { useState } from 'react';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import LoadingView from '../../design/LoadingView.js';
import { usePageMode } from '../../hooks/page/usePageMode.js';
import { strings } from '../../i18n/strings.js';
import ChangeItem from './ChangeItem.js';

const INITIAL_VISIBLE_COUNT = 5;
const BATCH_SIZE = 25;
const texts = strings.page.review;

export default function ChangeList({ changes, liveQuery }) {
  const { positionsHeading } = usePageMode();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);

  if (changes === null && liveQuery.isLoading) return <LoadingView message={texts.comparing} />;
  if (changes === null) {
    return (
      <Banner
        message={texts.comparisonFailed}
        actionLabel={strings.common.tryAgain}
        onAction={liveQuery.reloadResult}
      />
    );
  }
  if (changes.length === 0) return <Banner tone="neutral" message={texts.noChanges} />;
  return (
    <ListGroup>
      {changes.slice(0, visibleCount).map((change, index) => (
        <ChangeItem key={index} change={change} positionsHeading={positionsHeading} />
      ))}
      {changes.length > visibleCount && (
        <Button
          variant="text"
          label={texts.showMore(Math.min(BATCH_SIZE, changes.length - visibleCount))}
          onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)}
        />
      )}
    </ListGroup>
  );
}
