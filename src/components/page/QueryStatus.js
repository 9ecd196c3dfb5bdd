import LoadingView from '../../design/LoadingView.js';
import StatusView from '../../design/StatusView.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';

/** The loading, offline or failed state of a useServerResult query. */
export default function QueryStatus({ query: { isLoading, error, reloadResult } }) {
  if (isLoading) return <LoadingView />;
  // A query that is neither loading nor failed was skipped, as it is in the trial.
  if (!error) return <StatusView icon="lock-closed-outline" title={strings.common.signUp.title} />;
  return (
    <StatusView
      icon="cloud-offline-outline"
      tone="warning"
      title={strings.common.loadFailedTitle}
      message={describeError(error)}
      actionLabel={strings.common.tryAgain}
      onAction={reloadResult}
    />
  );
}
