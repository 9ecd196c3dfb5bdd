import { getPublishedWording } from '../../../functions/domain/drafts/publishedWording.js';
import { findVariant } from '../../../functions/domain/drafts/variants.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { getDisclaimer } from '../../../functions/domain/page/disclaimer.js';
import AppText from '../../design/AppText.js';
import ListGroup from '../../design/ListGroup.js';
import SectionLabel from '../../design/SectionLabel.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.publish;

/** Switches the disclaimer and the AI disclosure on and off. */
export default function FooterOptions({ draft, updateDraft }) {
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);

  const renderOption = (fieldName, title, line) => (
    <ToggleItem
      title={title}
      subtitle={draft[fieldName] || line}
      value={draft[fieldName] !== ''}
      onChange={(isEnabled) => updateDraft({ [fieldName]: isEnabled ? line : '' })}
    />
  );
  return (
    <>
      <SectionLabel>{text.footerHeading}</SectionLabel>
      <ListGroup>
        {renderOption(
          'disclaimer',
          text.disclaimer,
          getDisclaimer({ profile, page, scope: draft.scope }),
        )}
        {renderOption(
          'ai_disclosure',
          text.aiDisclosure,
          getPublishedWording(profile).aiDisclosure,
        )}
      </ListGroup>
      {findVariant(draft, 'sms') && (
        <AppText variant="caption" color="textSecondary">
          {text.smsHasNoFooter}
        </AppText>
      )}
    </>
  );
}
