import { getDraftTitle } from '../../../functions/domain/drafts/draftTitle.js';
import {
  layOutDocument,
  renderPlainText,
} from '../../../functions/domain/drafts/layOutDocument.js';
import { findVariant } from '../../../functions/domain/drafts/variants.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useCampaignNavigation } from '../../hooks/campaigns/useCampaignNavigation.js';
import { useDesignNavigation } from '../../hooks/designs/useDesignNavigation.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.publish;

/** Starts a design or a campaign from the draft. */
export default function ReuseActions({ draft }) {
  const { startDesign } = useDesignNavigation();
  const { startCampaign } = useCampaignNavigation();
  const { kind, body, scope } = draft;
  const profile = useProfile();
  const emailBody =
    kind === 'press_release' ? renderPlainText(layOutDocument(draft, profile)) : body;
  const smsVariant = findVariant(draft, 'sms');
  return (
    <>
      <SectionLabel>{text.moreHeading}</SectionLabel>
      <ListGroup>
        {kind === 'post' && (
          <ListItem
            icon="image-outline"
            title={text.makeImage}
            onPress={() => startDesign({ source: 'post', text: body, scope })}
          />
        )}
        <ListItem
          icon="mail-outline"
          title={text.sendEmail}
          onPress={() =>
            startCampaign({
              channel: 'email',
              subject: getDraftTitle(draft),
              body: emailBody,
              scope,
            })
          }
        />
        {smsVariant && (
          <ListItem
            icon="chatbubble-outline"
            title={text.sendSms}
            onPress={() => startCampaign({ channel: 'sms', body: smsVariant.text, scope })}
          />
        )}
      </ListGroup>
    </>
  );
}
