import Banner from '../../design/Banner.js';
import { useOnlineStatus } from '../../hooks/useOnlineStatus.js';
import { strings } from '../../i18n/strings.js';

/** Renders nothing while online. */
export default function ConnectionBanner({ message = strings.common.sync.offlineMessage }) {
  return useOnlineStatus() ? null : <Banner icon="cloud-offline-outline" message={message} />;
}
