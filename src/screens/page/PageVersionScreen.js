import { useCallback, useState } from 'react';
import QueryStatus from '../../components/page/QueryStatus.js';
import RestoreVersionSheet from '../../components/page/RestoreVersionSheet.js';
import SnapshotPreview from '../../components/page/SnapshotPreview.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { useServerResult } from '../../hooks/page/useServerResult.js';
import { strings } from '../../i18n/strings.js';

export default function PageVersionScreen({ route }) {
  const { versionId, title } = route.params;
  const workspace = useWorkspace();
  const [isRestoring, setIsRestoring] = useState(false);
  const readVersion = useCallback(
    () => workspace.callFunction('getPageVersion', { version_id: versionId }),
    [workspace, versionId],
  );
  const query = useServerResult(readVersion);

  if (query.result === null) {
    return (
      <Screen title={title}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  const { snapshot } = query.result;
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={<Button label={strings.page.versions.restore} onPress={() => setIsRestoring(true)} />}
    >
      <SnapshotPreview snapshot={snapshot} />
      {isRestoring && (
        <RestoreVersionSheet snapshot={snapshot} onClose={() => setIsRestoring(false)} />
      )}
    </Screen>
  );
}
