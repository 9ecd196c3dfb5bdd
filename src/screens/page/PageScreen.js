import { listMissingSections } from '../../../functions/domain/page/editor/completeness.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import DisabledReason from '../../components/common/DisabledReason.js';
import ConflictBanner from '../../components/page/ConflictBanner.js';
import PageGroupList from '../../components/page/PageGroupList.js';
import PageSetupCard from '../../components/page/PageSetupCard.js';
import PageStatusCard from '../../components/page/PageStatusCard.js';
import PublicationActions from '../../components/page/PublicationActions.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import {
  PUBLICATION_COLLECTIONS,
  usePagePublication,
} from '../../hooks/page/usePagePublication.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useNow } from '../../hooks/useNow.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page;

function PageOverview({ navigation }) {
  const { page, isPublished, changes } = usePagePublication(useNow());
  const unpublishedChanges = (isPublished && changes) || [];
  const isSetupOffered = !isPublished && listMissingSections(page).length > 0;
  const isUpToDate = isPublished && changes?.length === 0;
  const { blockReason } = useActionGuard({ kind: 'publish' });
  const openReview = () => navigation.navigate('PageReview');

  const footer = (
    <>
      <DisabledReason reason={blockReason} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={texts.preview.title}
          onPress={() => navigation.navigate('PagePreview')}
        />
        <Button
          grow
          variant={isSetupOffered || isUpToDate ? 'secondary' : 'primary'}
          label={isPublished ? texts.publishChanges : texts.publish}
          isDisabled={blockReason !== null}
          onPress={openReview}
        />
      </Row>
    </>
  );

  return (
    <Screen title={texts.title} footer={footer}>
      <ConnectionBanner />
      <PageStatusCard status={page.status} />
      {page.is_taken_down && <Banner tone="error" message={texts.errors.page_taken_down} />}
      <ConflictBanner conflicts={page.conflicts} />
      {unpublishedChanges.length > 0 && (
        <Banner
          message={texts.unpublishedChanges(unpublishedChanges.length)}
          actionLabel={texts.reviewChanges}
          onAction={openReview}
        />
      )}
      {isSetupOffered && <PageSetupCard page={page} />}
      <PageGroupList page={page} changes={unpublishedChanges} />
      <PublicationActions isPublished={isPublished} blockReason={blockReason} />
    </Screen>
  );
}

export default function PageScreen({ navigation }) {
  return (
    <CollectionBoundary collections={PUBLICATION_COLLECTIONS} screenTitle={texts.title}>
      <PageOverview navigation={navigation} />
    </CollectionBoundary>
  );
}
