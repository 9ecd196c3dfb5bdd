export const sharing = {
  shareText: async (text) => window.alert(`The share sheet would open with:\n\n${text}`),

  /** Downloads the file. */
  async shareFile({ uri }) {
    Object.assign(document.createElement('a'), { href: uri, download: 'rostrum' }).click();
  },
};

export const links = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => window.alert('The system’s settings would open.'),
};
