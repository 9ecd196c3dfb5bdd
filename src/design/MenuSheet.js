import BottomSheet from './BottomSheet.js';
import ListGroup from './ListGroup.js';
import ListItem from './ListItem.js';

/** `items` are ListItem props; falsy entries are skipped. Choosing one closes the sheet. */
export default function MenuSheet({ items, ...sheetProps }) {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {items.filter(Boolean).map(({ onPress, ...item }) => (
          <ListItem
            key={item.title}
            trailing={null}
            {...item}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
