import { useState } from 'react';
import { buildIcsFile } from '../../../functions/domain/calendar/buildIcsFile.js';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useDesignNavigation } from '../../hooks/designs/useDesignNavigation.js';
import { useDraftNavigation } from '../../hooks/drafts/useDraftNavigation.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeEvent } from '../../i18n/formatEventTime.js';
import { strings } from '../../i18n/strings.js';

const { actions } = strings.calendar;

/** The header actions of a stored event. */
export default function EventMenu({ event, onDraftLinked }) {
  const workspace = useWorkspace();
  const { startDraft } = useDraftNavigation();
  const { startDesign } = useDesignNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const { runAction: shareEvent } = useAsyncAction(async () => {
    const { sharing, clock } = workspace.services;
    const content = buildIcsFile([event], clock.now());
    const uri = await workspace.writeFile({ name: 'event.ics', isTemporary: true, content });
    await sharing.shareFile({ uri, mimeType: 'text/calendar' });
  });

  function startLinkedDraft(kind) {
    const idea = describeEvent(event, workspace.getProfile().time_zone);
    const draft = startDraft({ kind, idea, scope: event.scope, event_id: event.id });
    workspace.getStore(EVENTS).updateRecord(event.id, { draft_id: draft.id });
    onDraftLinked(draft.id);
  }

  const items = [
    { icon: 'create-outline', title: actions.post, onPress: () => startLinkedDraft('post') },
    { icon: 'mic-outline', title: actions.speech, onPress: () => startLinkedDraft('speech') },
    {
      icon: 'color-palette-outline',
      title: actions.image,
      onPress: () =>
        startDesign({ source: 'event', title: event.title, event, scope: event.scope }),
    },
  ];
  return (
    <>
      <IconButton icon="share-outline" label={actions.share} onPress={shareEvent} />
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.common.moreActions(event.title)}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={event.title}
        items={items}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
