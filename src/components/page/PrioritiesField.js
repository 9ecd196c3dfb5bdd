import TextField from '../../design/TextField.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { strings } from '../../i18n/strings.js';

export default function PrioritiesField() {
  const { getTextProps } = usePageEditor();
  return (
    <TextField
      multiline
      minLines={7}
      variant="editor"
      {...strings.page.priorities}
      {...getTextProps('priorities')}
    />
  );
}
