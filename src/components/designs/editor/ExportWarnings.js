import { DISCLAIMER_LAYER_ID } from '../../../../functions/domain/designs/layers.js';
import { refreshCountdown } from '../../../../functions/domain/designs/refreshCountdown.js';
import { isPrompt } from '../../../../functions/domain/designs/strings/index.js';
import { PUBLIC_PAGE } from '../../../../functions/domain/page/collections.js';
import {
  getDisclaimer,
  isDisclaimerIncomplete,
} from '../../../../functions/domain/page/disclaimer.js';
import Banner from '../../../design/Banner.js';
import { useNow } from '../../../hooks/useNow.js';
import { useProfile } from '../../../hooks/useProfile.js';
import { useSingleton } from '../../../hooks/useRecords.js';
import { strings } from '../../../i18n/strings.js';

const text = strings.designs.export;

function findDisclaimerWarning({ scope }, elements, { profile, page }) {
  const shownText = elements.find(({ id }) => id === DISCLAIMER_LAYER_ID)?.text;
  if (scope !== 'campaign') return null;
  if (shownText === undefined) return text.disclaimerHidden;
  // The country's prefill has no placeholders, so it is checked as a blank disclaimer.
  const blankPage = { ...page, scope, disclaimer: '' };
  const isPrefill = shownText === getDisclaimer({ profile, page: blankPage, scope });
  const checkedPage = isPrefill ? blankPage : { ...blankPage, disclaimer: shownText };
  return isDisclaimerIncomplete({ profile, page: checkedPage }) ? text.disclaimerIncomplete : null;
}

/** What should be fixed before a design goes out. Each warning offers its fix. */
export default function ExportWarnings({ editor, scene: { elements }, onSelect }) {
  const { design } = editor;
  const profile = useProfile();
  const now = useNow();
  const [page] = useSingleton(PUBLIC_PAGE);
  const prompt = elements.find((element) => element.isEditable && isPrompt(element.text));
  const disclaimerWarning = findDisclaimerWarning(design, elements, { profile, page });
  const countdownLayers = refreshCountdown(design, { profile, page, now });
  return (
    <>
      {countdownLayers && (
        <Banner
          message={text.countdownOutdated}
          actionLabel={text.updateCountdown}
          onAction={() => editor.editDesign({ layers: countdownLayers })}
        />
      )}
      {prompt && (
        <Banner
          message={text.promptLeft(prompt.text)}
          actionLabel={text.editPrompt}
          onAction={() => onSelect({ panel: 'words', layerId: prompt.id })}
        />
      )}
      {disclaimerWarning && (
        <Banner
          message={disclaimerWarning}
          actionLabel={text.editDisclaimer}
          onAction={() => onSelect({ sheet: 'extras' })}
        />
      )}
    </>
  );
}
