import { usePageMode } from '../../hooks/page/usePageMode.js';
import AssistedField from '../assistant/AssistedField.js';

/** An AssistedField that writes in the page's scope, whichever scope Home has selected. */
export default function PageAssistedField(props) {
  const { scope } = usePageMode();
  return <AssistedField scope={scope} minLines={5} {...props} />;
}
