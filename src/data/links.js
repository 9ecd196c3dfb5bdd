// The one linking table. Shortcuts, notifications, health suggestions and plan steps store a link
// as `{ name, params }`, so stored links survive a change to the navigators.

const linkToScreen = (screen) => (params) => [screen, params];
const linkToTab = (screen, params) => () => ['Tabs', { screen, params }, { pop: true }];

/** Each entry takes the link's `params` and the services, and returns `navigate`'s arguments. */
export const LINKS = {
  home: linkToTab('Home'),
  new_post: (params, { createId }) => ['PostComposer', { draftId: createId() }],
  drafts: linkToTab('Create'),
  news: linkToTab('News', { section: 'feed' }),
  mentions: linkToTab('News', { section: 'mentions' }),
  article: linkToScreen('Article'),
  news_sources: linkToScreen('NewsSources'),
  page: linkToTab('Page'),
  page_bio: linkToScreen('PageBio'),
  page_priorities: linkToScreen('PagePriorities'),
  page_positions: linkToScreen('PagePositions'),
  page_actions: linkToScreen('PageActions'),
  page_contacts: linkToScreen('PageContacts'),
  page_disclaimer: linkToScreen('PageDisclaimer'),
  page_review: linkToScreen('PageReview'),
  page_qr_code: linkToScreen('PageQrCode'),
  contacts: linkToTab('Reach', { section: 'contacts' }),
  lists: linkToTab('Reach', { section: 'lists' }),
  campaigns: linkToTab('Reach', { section: 'campaigns' }),
  calendar: linkToTab('Reach', { section: 'calendar' }),
  contact_import: linkToScreen('ContactImport'),
  new_campaign: linkToScreen('CampaignComposer'),
  campaign_report: linkToScreen('CampaignReport'),
  event: linkToScreen('EventEditor'),
  inbox: linkToScreen('Inbox'),
  inbox_message: linkToScreen('InboxMessage'),
  new_design: linkToScreen('TemplateGallery'),
  brand_kit: linkToScreen('BrandKit'),
  my_voice: linkToScreen('MyVoice'),
  writing_samples: linkToScreen('WritingSamples'),
  plan: linkToScreen('Plan'),
  commitments: linkToScreen('Commitments'),
  health: linkToScreen('Health'),
  role_settings: linkToScreen('RoleSettings'),
  settings: linkToScreen('Settings'),
};
