import { orderBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { DESIGNS } from '../../../functions/domain/designs/collections.js';
import AppText from '../../design/AppText.js';
import Column from '../../design/Column.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import StatusView from '../../design/StatusView.js';
import Touchable from '../../design/Touchable.js';
import { useDesignNavigation } from '../../hooks/designs/useDesignNavigation.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import CollectionBoundary from '../common/CollectionBoundary.js';
import DesignGrid from './DesignGrid.js';
import DesignMenu from './DesignMenu.js';
import DesignThumbnail from './DesignThumbnail.js';
import RenameDesignSheet from './RenameDesignSheet.js';

const text = strings.designs.saved;

function SavedDesignCell({ design, width, onOpen, onOpenMenu }) {
  const title = design.title || text.untitled;
  const formatName = strings.designs.formats[design.format].name;
  return (
    <>
      <Touchable label={`${title}, ${formatName}`} onPress={() => onOpen(design)}>
        <DesignThumbnail design={design} width={width} />
      </Touchable>
      <Row gap="none">
        <Column gap="none" flex={1}>
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {formatName}
          </AppText>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={strings.common.moreActions(title)}
          onPress={() => onOpenMenu(design)}
        />
      </Row>
    </>
  );
}

function SavedDesignGrid() {
  const records = useRecords(DESIGNS);
  const designs = useMemo(
    () => orderBy(records, ['updated_at', 'title'], ['desc', 'asc']),
    [records],
  );
  const { openDesign, openGallery } = useDesignNavigation();
  const [menuDesign, setMenuDesign] = useState(null);
  const [renamedId, setRenamedId] = useState(null);

  if (designs.length === 0) {
    return (
      <StatusView
        icon="color-palette-outline"
        title={text.emptyTitle}
        message={text.emptyMessage}
        actionLabel={text.browse}
        onAction={openGallery}
      />
    );
  }
  return (
    <>
      <DesignGrid
        masonry
        data={designs}
        keyExtractor={({ id }) => id}
        renderCell={(design, width) => (
          <SavedDesignCell
            design={design}
            width={width}
            onOpen={openDesign}
            onOpenMenu={setMenuDesign}
          />
        )}
      />
      {menuDesign && (
        <DesignMenu
          design={menuDesign}
          onRename={() => setRenamedId(menuDesign.id)}
          onClose={() => setMenuDesign(null)}
        />
      )}
      {renamedId && <RenameDesignSheet designId={renamedId} onClose={() => setRenamedId(null)} />}
    </>
  );
}

/** The Create tab's Designs section. It scrolls by itself. */
export default function SavedDesigns() {
  return (
    <CollectionBoundary collections={[DESIGNS, BRAND_KIT]}>
      <SavedDesignGrid />
    </CollectionBoundary>
  );
}
