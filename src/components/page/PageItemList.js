import { useMemo, useState } from 'react';
import GroupedList from '../../design/GroupedList.js';
import IconButton from '../../design/IconButton.js';
import ListItem from '../../design/ListItem.js';
import StatusView from '../../design/StatusView.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';
import PageItemMenu from './PageItemMenu.js';
import ReorderButtons from './ReorderButtons.js';
import { describeItem } from './describeItem.js';
import { GROUP_SCREENS } from './pageRoutes.js';

/** The items of the list `field`, followed by `footer`. It scrolls by itself. */
export default function PageItemList({ field, isReordering = false, footer }) {
  const listTexts = useListTexts(field);
  const { country } = useProfile();
  const { items, openItem, reorderItem } = usePageItems(field);
  const [menuTarget, setMenuTarget] = useState(null);
  const sections = useMemo(() => [{ items }], [items]);

  function renderAccessory(item, title) {
    if (isReordering) {
      const index = items.indexOf(item);
      return (
        <ReorderButtons title={title} index={index} count={items.length} onMove={reorderItem} />
      );
    }
    return (
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={strings.common.moreActions(title)}
        onPress={() => setMenuTarget({ item, title })}
      />
    );
  }

  function renderItem(item) {
    const description = describeItem(field, item, country);
    return (
      <ListItem
        {...description}
        numberOfLines={2}
        accessory={renderAccessory(item, description.title)}
        onPress={isReordering ? undefined : () => openItem(item.id)}
      />
    );
  }

  return (
    <>
      <GroupedList
        sections={sections}
        renderItem={renderItem}
        ListEmptyComponent={<StatusView icon={GROUP_SCREENS[field].icon} {...listTexts.empty} />}
        ListFooterComponent={footer}
      />
      {menuTarget && (
        <PageItemMenu field={field} {...menuTarget} onClose={() => setMenuTarget(null)} />
      )}
    </>
  );
}
