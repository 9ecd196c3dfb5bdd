import Banner from '../../design/Banner.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import SelectField from '../../design/SelectField.js';
import { useContactLists } from '../../hooks/contacts/useContactLists.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';
import ContactScopeField from '../contacts/ContactScopeField.js';

const text = strings.campaigns.composer;
const CHANNEL_OPTIONS = Object.entries(strings.campaigns.channels).map(([value, label]) => ({
  value,
  label,
}));

export default function AudienceFields({ campaign, list, recipientCount, onChange }) {
  const lists = useContactLists();
  const openLink = useOpenLink();
  return (
    <>
      <SegmentedControl
        options={CHANNEL_OPTIONS}
        value={campaign.channel}
        onChange={(channel) => onChange({ channel })}
      />
      <ContactScopeField
        label={text.scope}
        officialHint={text.officialHint}
        value={campaign.scope}
        onChange={(scope) => onChange({ scope })}
      />
      {lists.length === 0 ? (
        <Banner
          tone="primary"
          message={text.noLists}
          actionLabel={text.createList}
          onAction={() => openLink({ name: 'lists' })}
        />
      ) : (
        <SelectField
          label={text.list}
          hint={list && text.audience(recipientCount, list.members.length)}
          options={lists.map(({ id, name, members }) => ({
            value: id,
            label: name,
            description: strings.contacts.countPeople(members.length),
          }))}
          value={campaign.list_id}
          onChange={(listId) => onChange({ list_id: listId })}
        />
      )}
    </>
  );
}
