import { getDraftTitle } from '../../../functions/domain/drafts/draftTitle.js';
import { KIND_ICONS } from '../../data/draftIcons.js';
import IconButton from '../../design/IconButton.js';
import ListItem from '../../design/ListItem.js';
import { useScope } from '../../hooks/useScope.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

export default function DraftItem({ draft, now, onPress, onOpenMenu }) {
  const { scopes } = useScope();
  const title = getDraftTitle(draft) || strings.drafts.untitled;
  const channelNames = draft.variants
    .map(({ channel }) => strings.drafts.channels[channel])
    .join(', ');
  const elapsedTime = formatElapsedTime(draft.published_at ?? draft.updated_at, now);
  const subtitleParts = [
    scopes.length > 1 && strings.roles.scopes[draft.scope],
    channelNames || strings.drafts.kinds[draft.kind],
    elapsedTime,
  ];
  return (
    <ListItem
      icon={KIND_ICONS[draft.kind]}
      title={title}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      numberOfLines={2}
      onPress={() => onPress(draft)}
      accessory={
        onOpenMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            label={strings.common.moreActions(title)}
            onPress={() => onOpenMenu(draft)}
          />
        )
      }
    />
  );
}
