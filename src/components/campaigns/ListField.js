import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'es-toolkit/array';
import { useState } from 'react';
import { EXCLUSION_REASONS } from '../../../functions/domain/campaigns/audience.js';
import Banner from '../../design/Banner.js';
import SelectField from '../../design/SelectField.js';
import { useContactActions } from '../../hooks/contacts/useContactActions.js';
import { useContactLists } from '../../hooks/contacts/useContactLists.js';
import { strings } from '../../i18n/strings.js';
import ListNameSheet from '../contacts/ListNameSheet.js';

const { composer: text, reasons } = strings.campaigns;

/** Names the commonest reason why nobody on `list` is a recipient, and leads to where it is fixed. */
function NoRecipientsBanner({ channel, audience: { list, exclusionCounts } }) {
  const navigation = useNavigation();
  const openScreen = (name, params) => navigation.navigate(name, { listId: list.id, ...params });
  if (list.members.length === 0) {
    return (
      <Banner
        message={text.emptyList}
        actionLabel={strings.contacts.lists.addPeople}
        onAction={() => openScreen('AddListMembers')}
      />
    );
  }
  const mainReason = maxBy(EXCLUSION_REASONS, (reason) => exclusionCounts[reason]);
  return (
    <Banner
      message={text.exclusion(reasons[channel][mainReason], exclusionCounts[mainReason])}
      actionLabel={text.openList}
      onAction={() => openScreen('ContactList', { isFromCampaign: true })}
    />
  );
}

/** Chooses the campaign's list, or makes the first one without leaving the composer. */
export default function ListField({ campaign, audience, onChange }) {
  const navigation = useNavigation();
  const lists = useContactLists();
  const { createList } = useContactActions();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const { list, recipients } = audience;

  function createFirstList(name) {
    const { id } = createList(name);
    onChange(id);
    navigation.navigate('AddListMembers', { listId: id });
  }

  if (lists.length === 0) {
    return (
      <>
        <Banner
          tone="primary"
          message={text.noLists}
          actionLabel={text.createList}
          onAction={() => setIsNameSheetOpen(true)}
        />
        {isNameSheetOpen && (
          <ListNameSheet onSubmit={createFirstList} onClose={() => setIsNameSheetOpen(false)} />
        )}
      </>
    );
  }
  return (
    <>
      <SelectField
        label={text.list}
        hint={list?.members.length > 0 && text.audience(recipients.length, list.members.length)}
        options={lists.map(({ id, name, members }) => ({
          value: id,
          label: name,
          description: strings.contacts.countPeople(members.length),
        }))}
        value={campaign.list_id}
        onChange={onChange}
      />
      {list && recipients.length === 0 && (
        <NoRecipientsBanner channel={campaign.channel} audience={audience} />
      )}
    </>
  );
}
