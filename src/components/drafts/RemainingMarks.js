import SectionLabel from '../../design/SectionLabel.js';
import { useDraftAssistant } from '../../hooks/assistant/useDraftAssistant.js';
import { useMarks } from '../../hooks/assistant/useMarks.js';
import { strings } from '../../i18n/strings.js';
import FactCheckList from '../assistant/FactCheckList.js';

/** The marks and placeholders left in the texts that are about to be published. */
export default function RemainingMarks({ draft, updateDraft }) {
  const assistant = useDraftAssistant(draft, updateDraft);
  const publishedText = draft.variants.map(({ text }) => text).join('\n\n') || draft.body;
  const { marks } = useMarks(assistant, publishedText);
  if (marks.length === 0) return null;
  return (
    <>
      <SectionLabel>{strings.drafts.publish.checkHeading}</SectionLabel>
      <FactCheckList
        marks={marks}
        onConfirm={assistant.confirmClaim}
        onFill={assistant.fillPlaceholder}
        isInitiallyExpanded
      />
    </>
  );
}
