export const CANDIDATE_PAGE = {
  layout: 'banner',
  headline: 'A neighbor who shows up',
  bio: 'I’ve lived in Ward 3 for 19 years. I’m a nurse at Riverton General, a mom of two, and a regular on the Route 12 bus.\n\nI’m running because the small things add up: a safe walk to school, a rent you can plan around, a ride home after a late shift.',
  priorities: 'Safe streets, fair rents, and buses that run late.',
  positions: [
    {
      id: 'position-buses',
      title: 'Buses that run late',
      text: 'People who work nights deserve a way home. I’ll keep Route 12 running.',
    },
    {
      id: 'position-crossings',
      title: 'A crossing at every school',
      text: 'No child should cross four lanes alone. We start with Elm Street.',
    },
    {
      id: 'position-rents',
      title: 'Rents you can plan around',
      text: 'Renters should get 90 days’ notice of an increase, and repairs that happen on time.',
    },
    {
      id: 'position-libraries',
      title: 'Libraries open on Sundays',
      text: 'One more day, in every branch.',
    },
  ],
  actions: [
    {
      id: 'action-petition',
      daysAgo: 5,
      title: 'Delivered 640 signatures for the night bus',
      text: 'Riders signed at stops along Route 12 over three weekends.',
    },
    {
      id: 'action-walk',
      daysAgo: 19,
      title: 'Walked the school route with parents',
      text: 'We listed 11 unsafe corners and sent them to the city engineer.',
    },
    {
      id: 'action-renters',
      daysAgo: 33,
      title: 'Hosted a renters’ evening',
      text: 'Thank you to everyone who came and shared their story.',
    },
  ],
  contacts: [
    { id: 'contact-email', type: 'email', value: 'hello@dana.example.org' },
    { id: 'contact-phone', type: 'phone', value: '+12025550142' },
    { id: 'contact-website', type: 'website', value: 'https://dana.example.org/' },
  ],
  donation_url: 'https://dana.example.org/donate',
  disclaimer: 'Paid for by Neighbors for Dana Reyes',
};
