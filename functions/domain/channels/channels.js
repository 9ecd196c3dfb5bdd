export const CHANNELS = ['x', 'facebook', 'instagram', 'linkedin', 'sms'];
