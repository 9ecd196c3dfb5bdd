export const KIND_ICONS = {
  post: 'create-outline',
  speech: 'mic-outline',
  press_release: 'newspaper-outline',
  reply: 'chatbubble-ellipses-outline',
};

export const CHANNEL_ICONS = {
  x: 'logo-x',
  facebook: 'logo-facebook',
  instagram: 'logo-instagram',
  linkedin: 'logo-linkedin',
  sms: 'chatbubble-outline',
};
