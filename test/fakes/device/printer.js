/** `printedPages` records each print job. A "PDF" holds the page's HTML. */
export function createFakePrinter(files) {
  const printedPages = [];
  return {
    printedPages,
    printPage: async (page) => printedPages.push(page),
    createPdf: ({ html }, location) => files.writeFile({ ...location, content: html }),
  };
}
