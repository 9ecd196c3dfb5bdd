import { useState } from 'react';
import Button from '../../design/Button.js';
import Row from '../../design/Row.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';
import PageEditorFrame from './PageEditorFrame.js';
import PageItemList from './PageItemList.js';

const texts = strings.page.items;

/**
 * The screen of the list `field`.
 *
 * @param addSibling A button beside Add.
 * @param reorderSibling A button that is shown while reordering.
 */
export default function PageListFrame({ field, addSibling, reorderSibling, listFooter }) {
  const listTexts = useListTexts(field);
  const { items, limitReason, openNewItem } = usePageItems(field);
  const [isReordering, setIsReordering] = useState(false);

  const reorderButton = (
    <Button isCompact variant="text" label={texts.reorder} onPress={() => setIsReordering(true)} />
  );
  const reorderingFooter = (
    <Row wrap>
      {reorderSibling}
      <Button grow label={texts.finishReordering} onPress={() => setIsReordering(false)} />
    </Row>
  );
  const addingFooter = (
    <>
      <DisabledReason reason={limitReason} />
      <Row wrap>
        {addSibling}
        <Button
          grow
          icon="add"
          label={listTexts.add}
          isDisabled={limitReason !== null}
          onPress={openNewItem}
        />
      </Row>
    </>
  );

  return (
    <PageEditorFrame
      title={listTexts.title}
      section={field}
      isScrollable={false}
      trailing={items.length > 1 && !isReordering && reorderButton}
      footer={isReordering ? reorderingFooter : addingFooter}
    >
      <PageItemList
        field={field}
        isReordering={isReordering}
        footer={isReordering ? null : listFooter}
      />
    </PageEditorFrame>
  );
}
