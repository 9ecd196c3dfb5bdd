import { useNavigation } from '@react-navigation/native';
import {
  isQuoteMissing,
  layOutDocument,
} from '../../../../functions/domain/drafts/layOutDocument.js';
import { isBlank } from '../../../../functions/domain/text.js';
import AppText from '../../../design/AppText.js';
import Banner from '../../../design/Banner.js';
import Button from '../../../design/Button.js';
import Card from '../../../design/Card.js';
import { SPACING } from '../../../design/tokens.js';
import { useProfile } from '../../../hooks/useProfile.js';
import { strings } from '../../../i18n/strings.js';
import DocumentActions from './DocumentActions.js';

const { release, teleprompter } = strings.drafts.longForm;
const BLOCK_PROPS = {
  overline: { variant: 'overline', color: 'textSecondary' },
  title: { variant: 'title' },
  heading: { variant: 'bodyStrong', style: { marginTop: SPACING.md } },
  body: { numberOfLines: 30 },
  note: { variant: 'caption', color: 'textSecondary', align: 'center' },
};

/** A long-form draft as it will be sent or printed, with its ways out of the app. */
export default function FinishedDocument({ draft, selectStep }) {
  const navigation = useNavigation();
  const blocks = layOutDocument(draft, useProfile());
  return (
    <>
      {draft.kind === 'press_release' && isBlank(draft.details.press_contact) && (
        <Banner
          message={release.contactMissing}
          actionLabel={strings.common.add}
          onAction={() => selectStep('idea')}
        />
      )}
      {isQuoteMissing(draft) && (
        <Banner
          message={release.quoteMissing}
          actionLabel={strings.common.edit}
          onAction={() => selectStep('text')}
        />
      )}
      {draft.kind === 'speech' && (
        <Button
          variant="secondary"
          icon="play"
          label={teleprompter.open}
          onPress={() => navigation.navigate('Teleprompter', { draftId: draft.id })}
        />
      )}
      <DocumentActions draft={draft} blocks={blocks} />
      <Card>
        {blocks.map(({ type, text }, index) => (
          <AppText key={index} selectable {...BLOCK_PROPS[type]}>
            {text}
          </AppText>
        ))}
      </Card>
    </>
  );
}
