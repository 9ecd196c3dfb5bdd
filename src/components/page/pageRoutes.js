/** The icon and the editor route of each group of page fields. */
export const GROUP_SCREENS = {
  bio: { icon: 'person-outline', route: 'PageBio' },
  priorities: { icon: 'flag-outline', route: 'PagePriorities' },
  positions: { icon: 'list-outline', route: 'PagePositions' },
  actions: { icon: 'checkmark-done-outline', route: 'PageActions' },
  contacts: { icon: 'call-outline', route: 'PageContacts' },
  forms: { icon: 'people-outline', route: 'PageForms' },
  disclaimer: { icon: 'document-text-outline', route: 'PageDisclaimer' },
  layout: { icon: 'color-palette-outline', route: 'PageLayout' },
};

export const ITEM_ROUTES = {
  positions: 'PagePosition',
  actions: 'PageAction',
  contacts: 'PageContact',
};
