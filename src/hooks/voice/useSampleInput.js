import { useState } from 'react';
import { isBlank } from '../../../functions/domain/text.js';
import {
  decodeSampleFile,
  validateSampleFileSize,
} from '../../../functions/domain/voice/samples/decodeSampleFile.js';
import { MAX_PASTED_LENGTH } from '../../../functions/domain/voice/samples/splitSamples.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useDeviceValue } from '../useDeviceValue.js';

/** The sources of new samples: pasted text, which stays on the device until added, or a file. */
export function useSampleInput() {
  const { clipboard, files } = useServices();
  const showSnackbar = useSnackbar();
  const [pastedText, setPastedText] = useDeviceValue('pasted_samples', '');
  const [file, setFile] = useState(null);

  const pasting = useAsyncAction(async () => {
    const copiedText = await clipboard.readText();
    const joinedText = isBlank(pastedText) ? copiedText : `${pastedText}\n---\n${copiedText}`;
    if (isBlank(copiedText)) {
      showSnackbar({ message: strings.voice.samples.paste.emptyClipboard });
    } else if (joinedText.length > MAX_PASTED_LENGTH) {
      showSnackbar({ message: strings.common.textTooLong(MAX_PASTED_LENGTH) });
    } else {
      setPastedText(joinedText);
    }
  });

  const importing = useAsyncAction(
    async () => {
      const pickedFile = await files.pickFile({ mimeTypes: ['text/*'] });
      if (pickedFile === null) return;
      validateSampleFileSize(pickedFile.size);
      const text = decodeSampleFile(await files.readBase64(pickedFile.uri));
      setFile({ name: pickedFile.name, text });
    },
    { isErrorInline: true },
  );

  return { pastedText, setPastedText, pasting, file, clearFile: () => setFile(null), importing };
}
