import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { DESIGNS } from '../../../functions/domain/designs/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import DesignEditor from '../../components/designs/editor/DesignEditor.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { useDesignEditor } from '../../hooks/designs/useDesignEditor.js';
import { strings } from '../../i18n/strings.js';

const text = strings.designs;

/** `route.params` is `{ designId, initialValues? }`. */
export default function DesignEditorScreen({ navigation, route }) {
  const editor = useDesignEditor(route.params);
  return (
    <CollectionBoundary collections={[DESIGNS, BRAND_KIT, PUBLIC_PAGE]} screenTitle={text.title}>
      {editor.design ? (
        <DesignEditor key={route.params.designId} editor={editor} />
      ) : (
        <Screen title={text.title}>
          <StatusView
            icon="trash-outline"
            title={text.editor.missingTitle}
            message={text.editor.missingMessage}
            actionLabel={text.saved.browse}
            onAction={() => navigation.replace('TemplateGallery')}
          />
        </Screen>
      )}
    </CollectionBoundary>
  );
}
