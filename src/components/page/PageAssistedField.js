import { getPageScope } from '../../../functions/domain/page/publication.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useProfile } from '../../hooks/useProfile.js';
import AssistedField from '../assistant/AssistedField.js';

/** An AssistedField that writes in the page's scope, whichever scope Home has selected. */
export default function PageAssistedField(props) {
  const scope = getPageScope({ profile: useProfile(), page: usePageEditor().page });
  return <AssistedField scope={scope} minLines={5} {...props} />;
}
