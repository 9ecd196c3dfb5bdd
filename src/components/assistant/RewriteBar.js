import { partition } from 'es-toolkit/array';
import { memo, useState } from 'react';
import { MAX_INSTRUCTION_LENGTH, REWRITES } from '../../../functions/domain/assistant/rewrites.js';
import { isBlank } from '../../../functions/domain/text.js';
import { getLanguageOptions } from '../../data/localeOptions.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Column from '../../design/Column.js';
import SectionLabel from '../../design/SectionLabel.js';
import SelectField from '../../design/SelectField.js';
import TextField from '../../design/TextField.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useDeviceValue } from '../../hooks/useDeviceValue.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';
import PaidActionSheet from './PaidActionSheet.js';

const text = strings.assistant.rewrite;
const REWRITES_WITH_INPUT = ['translate', 'custom'];
const COMMON_LANGUAGES = 'ar bn de en es fr hi ko pa pl pt ru tl ur vi zh'.split(' ');

/** The picker shows only its first options until the user searches. */
function listTranslationOptions() {
  return partition(getLanguageOptions(), ({ value }) => COMMON_LANGUAGES.includes(value)).flat();
}

function RewriteBar({ isRunning, onRewrite }) {
  const { blockReason, guardAction } = useActionGuard({ kind: 'ai', creditCost: 1 });
  const [openRewrite, setOpenRewrite] = useState(null);
  const [instruction, setInstruction] = useState('');
  const [language, setLanguage] = useDeviceValue('translation_language', null);
  const closeSheet = () => setOpenRewrite(null);

  function selectRewrite(rewrite) {
    if (REWRITES_WITH_INPUT.includes(rewrite)) setOpenRewrite(rewrite);
    else guardAction(() => onRewrite({ rewrite }));
  }

  return (
    <Column gap="xs">
      <SectionLabel>{text.heading}</SectionLabel>
      <ChipGroup isScrollable>
        {Object.keys(REWRITES).map((rewrite) => (
          <Chip
            key={rewrite}
            isSuggestion
            label={text.labels[rewrite]}
            accessibilityLabel={strings.common.withCredits(text.labels[rewrite], 1)}
            isDisabled={blockReason !== null || isRunning}
            onPress={() => selectRewrite(rewrite)}
          />
        ))}
      </ChipGroup>
      <DisabledReason reason={blockReason} />
      {openRewrite === 'translate' && (
        <PaidActionSheet
          title={text.labels.translate}
          submitLabel={text.labels.translate}
          disabledReason={language === null && text.languageRequired}
          onSubmit={() => onRewrite({ rewrite: 'translate', language })}
          onClose={closeSheet}
        >
          <SelectField
            label={text.language}
            hint={text.translationHint}
            options={listTranslationOptions()}
            value={language}
            onChange={setLanguage}
          />
        </PaidActionSheet>
      )}
      {openRewrite === 'custom' && (
        <PaidActionSheet
          title={text.labels.custom}
          submitLabel={text.submit}
          disabledReason={isBlank(instruction) && text.instructionRequired}
          onSubmit={() => onRewrite({ rewrite: 'custom', instruction })}
          onClose={closeSheet}
        >
          <TextField
            multiline
            autoFocus
            label={text.instruction}
            placeholder={text.instructionPlaceholder}
            maxLength={MAX_INSTRUCTION_LENGTH}
            value={instruction}
            onChangeText={setInstruction}
          />
        </PaidActionSheet>
      )}
    </Column>
  );
}

export default memo(RewriteBar);
