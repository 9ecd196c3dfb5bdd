// Feeds and article pages for the fictional outlets. Their stories are dated the day before.

import { generateRssFeed } from 'feedsmith';
import { addCalendarDays } from '../../functions/domain/time.js';
import { SAMPLE_OUTLETS } from '../../src/data/sample/newsStories.js';

const CLOSING_PARAGRAPH =
  'Residents can comment at the next public meeting or in writing to the city clerk. Officials said that a full report, with costs and a schedule, will be posted at City Hall and in every library branch at least a week before any vote is taken.';

const STORIES = [
  {
    outlet: 'courier',
    slug: 'market-hall',
    title: 'Market Hall could become 64 apartments',
    sentences: [
      'A developer wants to turn Riverton’s empty Market Hall into 64 apartments.',
      'Dana Reyes, Marcus Bell and Priya Nair toured the building with tenants’ groups.',
      'A fifth of the homes would rent below the market rate for 30 years.',
    ],
  },
  {
    outlet: 'radio',
    slug: 'market-hall',
    title: 'Plan would put 64 apartments in Market Hall',
    sentences: [
      'Riverton’s Market Hall has stood empty for nine years.',
      'A new plan would keep its front and add 64 apartments behind it.',
      'The zoning board will hear the proposal next month.',
    ],
  },
  {
    outlet: 'courier',
    slug: 'potholes',
    title: 'City crews filled 2,100 potholes this winter',
    sentences: [
      'Riverton road crews filled 2,100 potholes this winter, a third more than last year.',
      'The average repair took four days from the first report.',
      'The public works director wants a second patching truck.',
    ],
  },
  {
    outlet: 'ledger',
    slug: 'school-meals',
    title: 'Lawmakers debate free breakfast in every school',
    sentences: [
      'A state bill would pay for breakfast for every public school student.',
      'Districts that tried it report fewer late arrivals.',
      'Opponents question the $48 million annual cost.',
    ],
  },
  {
    outlet: 'wire',
    slug: 'bus-drivers',
    title: 'Transit agencies raise pay to keep drivers',
    sentences: [
      'Two in three transit agencies say they are short of drivers.',
      'Starting pay has risen 14 percent in two years.',
      'Smaller cities have cut evening service first.',
    ],
  },
];

const getStoryUrl = ({ outlet, slug }) => new URL(slug, SAMPLE_OUTLETS[outlet].url).href;

function renderFeed(outlet, now) {
  const date = addCalendarDays(now.toISOString().slice(0, 10), -1);
  const items = STORIES.filter((story) => SAMPLE_OUTLETS[story.outlet] === outlet).map((story) => ({
    title: story.title,
    link: getStoryUrl(story),
    description: story.sentences.slice(0, 2).join(' '),
    pubDate: new Date(`${date}T22:00:00Z`),
  }));
  return generateRssFeed({ title: outlet.name, description: outlet.name, link: outlet.url, items });
}

function renderPage(title, paragraphs) {
  const body = [...paragraphs, CLOSING_PARAGRAPH]
    .map((paragraph) => `<p>${paragraph}</p>`)
    .join('');
  return `<!doctype html><html><head><title>${title}</title></head><body><article>${body}</article></body></html>`;
}

/** Returns the feed or article page at `url`, or null. `seededStories` get pages but no feed items. */
export function renderSampleDocument(url, { seededStories, now }) {
  const outlet = Object.values(SAMPLE_OUTLETS).find((candidate) => candidate.url === url);
  if (outlet) return renderFeed(outlet, now);
  const story = [...STORIES, ...seededStories].find((candidate) => getStoryUrl(candidate) === url);
  if (!story) return null;
  return renderPage(
    story.title,
    story.sentences ?? [story.text.replace('{name}', 'A local leader')],
  );
}
