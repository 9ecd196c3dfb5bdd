import { NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { formatWebUrl } from '../../../functions/domain/page/webUrl.js';
import IconButton from '../../design/IconButton.js';
import ListItem from '../../design/ListItem.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import Toggle from '../../design/Toggle.js';
import { useSourceActions } from '../../hooks/news/useSourceActions.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.news.sources;

function describeSource({ is_muted, status, error_code, url }) {
  if (is_muted) return text.muted;
  if (error_code) return `${text.failures[error_code]} ${text.retrying}`;
  return status === 'pending' ? text.pending : formatWebUrl(url).split('/')[0];
}

function RemoveButton({ source }) {
  const showSnackbar = useSnackbar();
  const { blockReason, guardAction } = useActionGuard({ kind: 'server' });
  const { runAction } = useAsyncAction(useSourceActions().removeSource);
  const handlePress = () =>
    blockReason ? showSnackbar({ message: blockReason }) : guardAction(() => runAction(source));
  return (
    <IconButton
      icon="trash-outline"
      color="textSecondary"
      label={text.remove(source.name)}
      onPress={handlePress}
    />
  );
}

export default function SourceItem({ source }) {
  const store = useCollectionStore(NEWS_SOURCES);
  const isFailing = source.error_code !== null && !source.is_muted;
  return (
    <ListItem
      icon={isFailing ? 'alert-circle-outline' : undefined}
      tone="warning"
      title={source.name}
      subtitle={describeSource(source)}
      accessory={
        <>
          {source.section === 'custom' && <RemoveButton source={source} />}
          <Toggle
            label={text.follow(source.name)}
            value={!source.is_muted}
            onChange={(isFollowed) => store.updateRecord(source.id, { is_muted: !isFollowed })}
          />
        </>
      }
    />
  );
}
