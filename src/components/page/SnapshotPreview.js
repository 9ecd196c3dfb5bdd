import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPageView } from '../../../functions/domain/page/html/createPageView.js';
import { renderPageView } from '../../../functions/domain/page/renderPublicPage.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import LoadingView from '../../design/LoadingView.js';
import { SPACING } from '../../design/tokens.js';
import { useAsyncResult } from '../../hooks/page/useAsyncResult.js';
import { usePageAddress } from '../../hooks/page/usePageAddress.js';
import { strings } from '../../i18n/strings.js';
import { readPreviewResources } from '../../stores/page/readPreviewResources.js';

/** Shows `snapshot` through the renderer that serves the published page. */
export default function SnapshotPreview({ snapshot }) {
  const { HtmlView, clock } = useServices();
  const workspace = useWorkspace();
  const pageUrl = usePageAddress().url;
  const [now] = useState(clock.now);
  const photoId = snapshot.page.photo_path;
  const { logo_path: logoId, font: fontId } = snapshot.brand_kit;

  const readResources = useCallback(
    () => readPreviewResources(workspace, { photoId, logoId, fontId }),
    [workspace, photoId, logoId, fontId],
  );
  const resources = useAsyncResult(readResources).result;
  const html = useMemo(() => {
    if (resources === null) return null;
    return renderPageView(
      createPageView(snapshot, { ...resources, pageUrl, now, isPreview: true }),
    );
  }, [snapshot, resources, pageUrl, now]);

  if (resources === null) return <LoadingView />;
  return (
    <>
      {resources.hasMissingImage && (
        <View style={styles.notice}>
          <Banner message={strings.page.preview.imageMissing} />
        </View>
      )}
      <HtmlView html={html} label={strings.page.preview.label} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
