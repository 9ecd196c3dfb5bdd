import { useEffect, useEffectEvent, useState } from 'react';
import { CHANNEL_FIELDS } from '../../../functions/domain/contacts/channels.js';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { getContactLabel } from '../../../functions/domain/contacts/searchContacts.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import GroupedList from '../../design/GroupedList.js';
import ListItem from '../../design/ListItem.js';
import LoadingView from '../../design/LoadingView.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecord } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const { report: text, reasons } = strings.campaigns;

function DeliveryItem({ delivery, channel, navigation }) {
  const contact = useRecord(CONTACTS, delivery.contact_id);
  const address = contact?.name && contact[CHANNEL_FIELDS[channel].address];
  return (
    <ListItem
      title={contact ? getContactLabel(contact) : text.deletedContact}
      subtitle={[address, reasons[channel][delivery.reason]].filter(Boolean).join('\n')}
      onPress={
        contact ? () => navigation.navigate('ContactEditor', { contactId: contact.id }) : undefined
      }
    />
  );
}

/** Lists the recipients whose delivery has `status`, each with its reason. */
export default function CampaignDeliveriesScreen({ navigation, route }) {
  const { campaignId, channel, status } = route.params;
  const workspace = useWorkspace();
  const [loaded, setLoaded] = useState(null);

  async function loadNextPage() {
    const input = {
      campaign_id: campaignId,
      delivery_status: status,
      cursor: loaded?.cursor ?? null,
    };
    const page = await workspace.callFunction('listDeliveries', input);
    setLoaded({ items: [...(loaded?.items ?? []), ...page.deliveries], cursor: page.next_cursor });
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(loadNextPage, {
    isErrorInline: true,
  });
  const loadFirstPage = useEffectEvent(runAction);
  useEffect(() => {
    loadFirstPage();
  }, []);

  const errorBanner = errorMessage && (
    <Banner
      tone="error"
      message={errorMessage}
      actionLabel={strings.common.tryAgain}
      onAction={runAction}
    />
  );
  return (
    <Screen title={text.problems[status].title} toolbar={errorBanner} isScrollable={false}>
      {loaded === null && !errorMessage && <LoadingView />}
      {loaded && (
        <GroupedList
          sections={[loaded]}
          renderItem={(delivery) => (
            <DeliveryItem delivery={delivery} channel={channel} navigation={navigation} />
          )}
          ListEmptyComponent={<StatusView icon="checkmark-circle-outline" {...text.nobody} />}
          ListFooterComponent={
            loaded.cursor && (
              <Button
                variant="text"
                label={text.showMore}
                isLoading={isRunning}
                onPress={runAction}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
