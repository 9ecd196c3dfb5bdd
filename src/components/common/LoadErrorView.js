import StatusView from '../../design/StatusView.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';

export default function LoadErrorView({ errorCode = 'storage_unreadable', onRetry, children }) {
  return (
    <StatusView
      icon="alert-circle-outline"
      tone="error"
      title={strings.common.loadFailedTitle}
      message={describeError({ code: errorCode })}
      actionLabel={strings.common.tryAgain}
      onAction={onRetry}
    >
      {children}
    </StatusView>
  );
}
