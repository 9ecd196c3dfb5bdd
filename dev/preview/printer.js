// A page cannot write a PDF, so the preview hands over the HTML that a phone would convert.

const createPageUrl = ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' }));

export const printer = {
  printPage: async (page) => window.open(createPageUrl(page), '_blank', 'noopener'),
  createPdf: async (page) => createPageUrl(page),
};
