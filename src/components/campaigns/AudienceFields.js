import SegmentedControl from '../../design/SegmentedControl.js';
import { strings } from '../../i18n/strings.js';
import ContactScopeField from '../contacts/ContactScopeField.js';
import ListField from './ListField.js';

const text = strings.campaigns.composer;
const CHANNEL_OPTIONS = Object.entries(strings.campaigns.channels).map(([value, label]) => ({
  value,
  label,
}));

export default function AudienceFields({ campaign, audience, onChange }) {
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
      <ListField
        campaign={campaign}
        audience={audience}
        onChange={(listId) => onChange({ list_id: listId })}
      />
    </>
  );
}
