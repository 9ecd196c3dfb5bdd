import { PAGE_LAYOUTS } from '../../../functions/domain/page/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import SnapshotPreview from '../../components/page/SnapshotPreview.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { PUBLICATION_COLLECTIONS, useDraftSnapshot } from '../../hooks/page/usePagePublication.js';
import { useNow } from '../../hooks/useNow.js';
import { strings } from '../../i18n/strings.js';

const { layout, preview, setup } = strings.page;
const LAYOUT_OPTIONS = PAGE_LAYOUTS.map((value) => ({ value, label: layout.names[value] }));

export default function PagePreviewScreen({ navigation }) {
  const { page, savePage } = usePageEditor();
  const snapshot = useDraftSnapshot(useNow());
  const footer = (
    <>
      <SegmentedControl
        options={LAYOUT_OPTIONS}
        value={page.layout}
        onChange={(value) => savePage({ layout: value })}
      />
      <Button label={setup.finish} onPress={() => navigation.navigate('PageReview')} />
    </>
  );
  return (
    <CollectionBoundary collections={PUBLICATION_COLLECTIONS} screenTitle={preview.title}>
      <Screen title={preview.title} isScrollable={false} footer={footer}>
        <SnapshotPreview snapshot={snapshot} />
      </Screen>
    </CollectionBoundary>
  );
}
