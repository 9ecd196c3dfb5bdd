import { printAsync, printToFileAsync } from 'expo-print';
import { files } from './files.js';

// iOS reads `margins`; Android reads the page's own @page rule.
function buildPrintOptions({ html, width, height, margin }) {
  return {
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

/** A `page` is `{ html, width, height, margin }`, in points. */
export const printer = {
  async printPage(page) {
    try {
      await printAsync(buildPrintOptions(page));
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  /** Resolves to the URI of a PDF named `name`, among the profile's temporary files. */
  async createPdf(page, { profileId, name }) {
    const { uri } = await printToFileAsync(buildPrintOptions(page));
    return files.moveFile(uri, { profileId, name, isTemporary: true });
  },
};
