import { purposes } from './roles/purposes.js';

export const roles = {
  purposes,
  scopes: { campaign: 'Campaign', official: 'Official' },
  eventTypes: {
    canvass: 'Door knocking',
    town_hall: 'Town hall',
    debate: 'Debate or forum',
    fundraiser: 'Fundraiser',
    rally: 'Rally',
    phone_bank: 'Phone bank',
    volunteer_shift: 'Volunteer shift',
    interview: 'Interview',
    deadline: 'Deadline',
    public_meeting: 'Public meeting',
    committee: 'Committee',
    office_hours: 'Office hours',
    site_visit: 'Site visit',
    ceremony: 'Ceremony',
    other: 'Other',
  },
};
