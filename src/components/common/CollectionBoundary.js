import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import LoadingView from '../../design/LoadingView.js';
import Screen from '../../design/Screen.js';
import { useCollectionStatus } from '../../hooks/useRecords.js';
import LoadErrorView from './LoadErrorView.js';

/**
 * Renders `children` once every one of `collections` is ready, and `loadingView` or an error until
 * then. With `screenTitle` those states get their own Screen, for use around a whole screen.
 * Set `isErrorHidden` when another boundary on the screen shows the same error.
 */
export default function CollectionBoundary({
  collections,
  screenTitle,
  loadingView = <LoadingView />,
  isErrorHidden = false,
  children,
}) {
  const [collection, ...otherCollections] = collections;
  const workspace = useWorkspace();
  const status = useCollectionStatus(collection);
  // Opening the others now lets them load in parallel.
  otherCollections.forEach(workspace.getStore);

  if (status === 'error' && isErrorHidden) return null;
  if (status !== 'ready') {
    const view =
      status === 'error' ? <LoadErrorView onRetry={workspace.retryFailures} /> : loadingView;
    return screenTitle === undefined ? view : <Screen title={screenTitle}>{view}</Screen>;
  }
  if (otherCollections.length === 0) return children;
  return (
    <CollectionBoundary
      collections={otherCollections}
      screenTitle={screenTitle}
      loadingView={loadingView}
      isErrorHidden={isErrorHidden}
    >
      {children}
    </CollectionBoundary>
  );
}
