import {
  isBlankItem,
  MAX_ITEM_TEXT_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
} from '../../../functions/domain/page/editor/items.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { usePostFromItem } from '../../hooks/page/usePostFromItem.js';
import { strings } from '../../i18n/strings.js';
import PageAssistedField from './PageAssistedField.js';

/** The title and text of a position or an action, with `children` between them. */
export default function ItemTextFields({ editor, kind, brief, children }) {
  const { field, targetKey, item, updateItem } = editor;
  const texts = useListTexts(field);
  const startPost = usePostFromItem();
  return (
    <>
      <TextField
        label={strings.page.items.title}
        placeholder={texts.titlePlaceholder}
        value={item.title}
        maxLength={MAX_ITEM_TITLE_LENGTH}
        onChangeText={(title) => updateItem({ title })}
      />
      {children}
      <PageAssistedField
        targetKey={targetKey}
        kind={kind}
        brief={brief}
        sourceText={item.title}
        label={texts.text}
        placeholder={texts.textPlaceholder}
        value={item.text}
        maxLength={MAX_ITEM_TEXT_LENGTH}
        onChangeText={(text) => updateItem({ text })}
      />
      {!isBlankItem(item) && (
        <Button
          variant="text"
          icon="create-outline"
          label={strings.page.items.writePost}
          onPress={() => startPost(item)}
        />
      )}
    </>
  );
}
