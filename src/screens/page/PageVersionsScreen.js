import { useCallback } from 'react';
import QueryStatus from '../../components/page/QueryStatus.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useServerResult } from '../../hooks/page/useServerResult.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const { layout, setup, statuses, versions: texts } = strings.page;

export default function PageVersionsScreen({ navigation }) {
  const workspace = useWorkspace();
  const { page } = usePageEditor();
  const listVersions = useCallback(
    () => workspace.callFunction('listPageVersions', {}),
    [workspace],
  );
  const query = useServerResult(listVersions);
  const versions = query.result?.versions ?? [];

  function renderVersion(version) {
    const title = formatInstant(version.published_at, 'dateTime');
    const summary = texts.summary(version.position_count, version.action_count);
    const isLive = page.status === 'published' && version.id === page.published_version_id;
    return (
      <ListItem
        key={version.id}
        icon="time-outline"
        title={title}
        subtitle={`${layout.names[version.layout]} · ${summary}`}
        trailing={isLive ? <Badge label={statuses.published} /> : undefined}
        onPress={() => navigation.navigate('PageVersion', { versionId: version.id, title })}
      />
    );
  }

  function renderContent() {
    if (query.isLoading || query.error) return <QueryStatus query={query} />;
    if (versions.length === 0) {
      return (
        <StatusView
          icon="time-outline"
          {...texts.empty}
          actionLabel={setup.finish}
          onAction={() => navigation.navigate('PageReview')}
        />
      );
    }
    return (
      <>
        <AppText color="textSecondary">{texts.notice}</AppText>
        <ListGroup>{versions.map(renderVersion)}</ListGroup>
      </>
    );
  }

  return <Screen title={texts.title}>{renderContent()}</Screen>;
}
