import { union, xor } from 'es-toolkit/array';
import { PAGE_SECTIONS } from '../../../functions/domain/page/collections.js';
import { moveItem } from '../../../functions/domain/page/editor/items.js';
import IconButton from '../../design/IconButton.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Row from '../../design/Row.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { strings } from '../../i18n/strings.js';
import ReorderButtons from './ReorderButtons.js';

const { fields, groupStates, layout } = strings.page;

export default function SectionOrderList() {
  const { page, savePage } = usePageEditor();
  const titles = { ...fields, positions: useListTexts('positions').title };
  const sections = union(page.section_order, PAGE_SECTIONS);
  const moveSection = (fromIndex, toIndex) =>
    savePage({ section_order: moveItem(sections, fromIndex, toIndex) });

  function renderSection(section, index) {
    const title = titles[section];
    const isHidden = page.hidden_sections.includes(section);
    const controls = (
      <Row gap="none">
        <IconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          color={isHidden ? 'warning' : 'textSecondary'}
          label={isHidden ? layout.showSection(title) : layout.hideSection(title)}
          onPress={() => savePage({ hidden_sections: xor(page.hidden_sections, [section]) })}
        />
        <ReorderButtons title={title} index={index} count={sections.length} onMove={moveSection} />
      </Row>
    );
    return (
      <ListItem
        key={section}
        title={title}
        subtitle={isHidden && groupStates.hidden}
        accessory={controls}
      />
    );
  }

  return <ListGroup>{sections.map(renderSection)}</ListGroup>;
}
