import { orderBy } from 'es-toolkit/array';
import { useState } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { searchDrafts } from '../../../functions/domain/drafts/groupDrafts.js';
import { buildActionFromPost } from '../../../functions/domain/page/editor/items.js';
import { isBlank } from '../../../functions/domain/text.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import SearchField from '../../design/SearchField.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import CollectionBoundary from '../common/CollectionBoundary.js';
import { describeItem } from './describeItem.js';

const MAX_LISTED_COUNT = 15;
const texts = strings.page.actions;

function PublishedPostList({ onSelect }) {
  const timeZone = useProfile().time_zone;
  const [query, setQuery] = useState('');
  const posts = useRecords(DRAFTS).filter(
    ({ kind, status, body }) => kind === 'post' && status === 'published' && !isBlank(body),
  );
  const matches = orderBy(searchDrafts(posts, query), ['published_at'], ['desc']);

  function renderPost(post) {
    const action = buildActionFromPost(post, timeZone);
    return (
      <ListItem
        key={post.id}
        numberOfLines={2}
        {...describeItem('actions', action)}
        onPress={() => onSelect(action, post)}
      />
    );
  }

  if (posts.length === 0) return <AppText color="textSecondary">{texts.noPosts}</AppText>;
  return (
    <>
      {posts.length > MAX_LISTED_COUNT && (
        <SearchField label={texts.searchPosts} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <AppText color="textSecondary">{strings.common.noMatches}</AppText>
      ) : (
        <ListGroup>{matches.slice(0, MAX_LISTED_COUNT).map(renderPost)}</ListGroup>
      )}
    </>
  );
}

export default function ActionFromPostButton() {
  const { createId } = useServices();
  const { limitReason, saveItem, openItem } = usePageItems('actions');
  const [isOpen, setIsOpen] = useState(false);

  function addAction(action, post) {
    const id = createId();
    setIsOpen(false);
    saveItem({ ...action, id });
    openItem(id, { postText: post.body });
  }

  return (
    <>
      <Button
        grow
        variant="secondary"
        label={texts.fromPost}
        isDisabled={limitReason !== null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={texts.choosePost} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CollectionBoundary collections={[DRAFTS]}>
          <PublishedPostList onSelect={addAction} />
        </CollectionBoundary>
      </BottomSheet>
    </>
  );
}
