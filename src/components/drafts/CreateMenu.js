import { DRAFT_KINDS } from '../../../functions/domain/drafts/collections.js';
import { KIND_ICONS } from '../../data/draftIcons.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useDesignNavigation } from '../../hooks/designs/useDesignNavigation.js';
import { useDraftNavigation } from '../../hooks/drafts/useDraftNavigation.js';
import { strings } from '../../i18n/strings.js';

const { newTitles, kindHints, list } = strings.drafts;

export default function CreateMenu({ onClose }) {
  const { startBlankDraft } = useDraftNavigation();
  const { openGallery } = useDesignNavigation();
  const draftItems = DRAFT_KINDS.map((kind) => ({
    icon: KIND_ICONS[kind],
    label: newTitles[kind],
    title: newTitles[kind],
    subtitle: kindHints[kind],
    onPress: () => startBlankDraft(kind),
  }));
  const designItem = {
    ...list.newDesign,
    label: list.newDesign.title,
    icon: 'color-palette-outline',
    onPress: openGallery,
  };
  return <MenuSheet title={list.startNew} items={[...draftItems, designItem]} onClose={onClose} />;
}
