import { useMemo, useRef, useState } from 'react';
import { runReviewChecks } from '../../../functions/domain/page/editor/reviewChecks.js';
import { formatWebUrl } from '../../../functions/domain/page/webUrl.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import GuardedButton from '../../components/common/GuardedButton.js';
import ChangeList from '../../components/page/ChangeList.js';
import ConflictBanner from '../../components/page/ConflictBanner.js';
import LinkPreview from '../../components/page/LinkPreview.js';
import ReviewChecks from '../../components/page/ReviewChecks.js';
import { useServices } from '../../contexts/ServicesContext.js';
import Banner from '../../design/Banner.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import {
  PUBLICATION_COLLECTIONS,
  usePagePublication,
} from '../../hooks/page/usePagePublication.js';
import { usePublishAction } from '../../hooks/page/usePublishAction.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.review;

function findDisabledReason({ page, checks, isCheckingSlug }) {
  if (page.is_taken_down) return strings.page.errors.page_taken_down;
  if (checks.blockers.length > 0) return texts.blockers[checks.blockers[0]];
  return isCheckingSlug ? texts.checkingAddress : null;
}

function PageReview({ navigation }) {
  const [reviewedAt] = useState(useServices().clock.now);
  const showSnackbar = useSnackbar();
  const imageRef = useRef(null);
  const { page, isPublished, snapshot, changes, liveQuery } = usePagePublication(reviewedAt);
  const checks = useMemo(() => runReviewChecks(snapshot, reviewedAt), [snapshot, reviewedAt]);

  function onPublished(publication) {
    if (!navigation.isFocused()) {
      showSnackbar({ message: strings.page.published.title });
      return;
    }
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ routes: [tabsRoute, { name: 'PagePublished', params: publication }] });
  }

  const publishing = usePublishAction({ snapshot, reviewedAt, imageRef, onPublished });
  const { url, errorMessage, isCheckingSlug } = publishing;
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <GuardedButton
        kind="publish"
        label={texts.publishNow}
        disabledReason={findDisabledReason({ page, checks, isCheckingSlug })}
        isLoading={publishing.isRunning}
        onPress={publishing.runAction}
      />
    </>
  );

  return (
    <Screen title={texts.title} footer={footer}>
      <ConflictBanner conflicts={page.conflicts} />
      <SectionLabel>{isPublished ? texts.changes : texts.firstChanges}</SectionLabel>
      {!isPublished && (
        <ListGroup>
          <ListItem
            icon="link-outline"
            title={strings.page.address.title}
            subtitle={formatWebUrl(url)}
            onPress={() => navigation.navigate('PageAddress')}
          />
        </ListGroup>
      )}
      {(isPublished || changes.length > 0) && (
        <ChangeList changes={changes} liveQuery={liveQuery} />
      )}
      <SectionLabel>{texts.checks}</SectionLabel>
      <ReviewChecks checks={checks} />
      <SectionLabel>{texts.sharePreview}</SectionLabel>
      <LinkPreview imageRef={imageRef} snapshot={snapshot} url={url} now={reviewedAt} />
    </Screen>
  );
}

export default function PageReviewScreen({ navigation }) {
  return (
    <CollectionBoundary collections={PUBLICATION_COLLECTIONS} screenTitle={texts.title}>
      <PageReview navigation={navigation} />
    </CollectionBoundary>
  );
}
