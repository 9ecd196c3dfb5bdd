// What the trial shows where the model would write: three posts for each suggested story.

import { SAMPLE_STORIES } from './newsStories.js';

// Each version is one opening and the closing. The night bus's "1,400" is in no source, so the
// visitor sees the fact check at work.
const EXAMPLES = {
  'night-bus': {
    openings: [
      'Neighbors, the Route 12 night bus is how nurses and kitchen staff get home. 1,400 riders count on it.',
      'A taxi home costs more than an hour’s pay. That’s what about 340 riders face each night if Route 12 stops at 9 p.m.',
      'There’s still time to save the Route 12 night bus. The draft budget ends it at 9 p.m., but the council hasn’t voted.',
    ],
    closing: 'We can keep it running. Come to the hearing on [hearing date] and say so with me.',
  },
  'elm-street': {
    openings: [
      'Elm Street needs a real crossing. City records show 11 collisions there in three years.',
      'About 60 parents walked their children to Elm Street Elementary with one request: a safe way across.',
      'We could have a signaled crossing on Elm Street by the end of the summer, if we keep asking.',
    ],
    closing: 'If you cross there too, tell me what you’ve seen. Every story helps make the case.',
  },
  rents: {
    openings: [
      'Rent for a two-bedroom in Ward 3 is now $1,340, up 7 percent in a year. Only 90 new homes were finished.',
      'People who keep Ward 3 running are being priced out of it. Rents rose 7 percent in a single year.',
      'Tenants are asking for faster permits and a repair hotline. Both deserve a serious look.',
    ],
    closing: 'What happened to your rent this year? I’d like to hear it from you.',
  },
  'school-start': {
    openings: [
      'The school board is weighing an 8:30 a.m. start for high school. The details will matter.',
      'Teachers see tired teenagers. Parents see after-school jobs and child care. Both are right to speak up about later start times.',
      'Now is the time to weigh in on later school start times, before the board decides.',
    ],
    closing: 'How would it change your family’s day? Tell me, and tell the board.',
  },
  library: {
    openings: [
      'Good news: Eastside Library will open on Sundays again, from noon to 5 p.m.',
      'If Sunday is your only day off, you’re getting your library back. Eastside opens from noon to 5 p.m.',
      'Make a plan for Sunday at Eastside Library. Visits rose 18 percent last year, and the hours are catching up.',
    ],
    closing: 'It starts next month. Thank you to everyone who asked for it.',
  },
  bridge: {
    openings: [
      'One lane of the Mill Road bridge will close for six weeks while crews resurface it and replace the railings.',
      'If Mill Road is your way to work or school, the bridge repairs will slow you down for six weeks.',
      'Leave a little earlier if you cross the Mill Road bridge. Repairs will close one lane.',
    ],
    closing: 'Expect up to 15 minutes at rush hour, and please slow down for the crews.',
  },
  jobs: {
    openings: [
      'The old cannery is going back to work. A bicycle maker has signed the lease and plans to hire 120 people.',
      'For 120 Riverton families, a good job may soon be a bike ride away, at the old cannery.',
      'Looking for work, or know someone who is? A bicycle maker plans to hire at the old cannery.',
    ],
    closing: 'The community college will run a welding course for applicants. Sign up at [link].',
  },
  riverfront: {
    openings: [
      'Two tons of trash are gone from our riverfront.',
      'More than 200 of you gave up a Saturday to clean Riverside Park, scouts included.',
      'Go and walk the riverfront this week. It hasn’t looked this good in a long time.',
    ],
    closing: 'Thank you, volunteers. Next, let’s get more recycling bins along the water.',
  },
  'housing-grants': {
    openings: [
      'New grants can help small cities turn empty offices into affordable apartments.',
      'We have neighbors looking for homes and offices sitting empty. A new grant could bring them together.',
      'Know an empty office that would make good apartments? There’s a new grant for that.',
    ],
    closing: 'Applications close in June. Riverton should be ready.',
  },
};

/** Returns the versions for a post whose idea is still a suggested story's, or null. */
export function findExampleVersions({ kind, idea }) {
  const story = SAMPLE_STORIES.find(({ slug, title }) => slug in EXAMPLES && idea.trim() === title);
  if (kind !== 'post' || !story) return null;
  const { openings, closing } = EXAMPLES[story.slug];
  return openings.map((opening) => `${opening}\n\n${closing}`);
}
