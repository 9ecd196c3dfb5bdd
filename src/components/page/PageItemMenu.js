import MenuSheet from '../../design/MenuSheet.js';
import { usePageItems } from '../../hooks/page/usePageItems.js';
import { usePostFromItem } from '../../hooks/page/usePostFromItem.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.items;

export default function PageItemMenu({ field, item, title, onClose }) {
  const { items, reorderItem, deleteItem } = usePageItems(field);
  const startPost = usePostFromItem();
  const index = items.findIndex(({ id }) => id === item.id);
  const lastIndex = items.length - 1;
  if (index === -1) return null;

  const menuItems = [
    field !== 'contacts' && {
      icon: 'create-outline',
      title: texts.writePost,
      onPress: () => startPost(item),
    },
    index > 0 && { icon: 'arrow-up', title: texts.moveToTop, onPress: () => reorderItem(index, 0) },
    index < lastIndex && {
      icon: 'arrow-down',
      title: texts.moveToBottom,
      onPress: () => reorderItem(index, lastIndex),
    },
    {
      icon: 'trash-outline',
      tone: 'error',
      title: strings.common.delete,
      onPress: () => deleteItem(item.id),
    },
  ];
  return <MenuSheet title={title} items={menuItems} onClose={onClose} />;
}
