const EVENT_ICONS = {
  canvass: 'walk-outline',
  town_hall: 'mic-outline',
  debate: 'chatbubbles-outline',
  fundraiser: 'heart-outline',
  meet_and_greet: 'happy-outline',
  rally: 'megaphone-outline',
  phone_bank: 'call-outline',
  volunteer_shift: 'hand-left-outline',
  interview: 'radio-outline',
  deadline: 'alarm-outline',
  public_meeting: 'business-outline',
  committee: 'people-outline',
  office_hours: 'cafe-outline',
  site_visit: 'construct-outline',
  ceremony: 'ribbon-outline',
};

export function getEventIcon(type) {
  return EVENT_ICONS[type] ?? 'calendar-outline';
}
