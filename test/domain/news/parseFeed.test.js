import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseFeed } from '../../../functions/parsers/parseFeed.js';
import { renderFeed } from '../../fakes/startFeedServer.js';

// Far from UTC, so a date that is read in the server's own time zone fails.
process.env.TZ = 'Pacific/Auckland';

const now = new Date('2027-06-30T12:00:00Z');
const parseItems = (content) =>
  parseFeed({ bytes: Buffer.from(content), feedUrl: 'https://example.org/news/feed', now }).items;
const parseItem = (values) => parseItems(renderFeed([{ title: 'Title', ...values }]))[0];

test('reads Atom, preferring published and the alternate link', () => {
  const [{ id, ...item }] = parseItems(`<feed xmlns="http://www.w3.org/2005/Atom"><entry>
    <title>Use &lt;b&gt; less</title><link rel="edit" href="/edit"/><link href="one"/>
    <updated>2027-02-02T00:00:00Z</updated><published>2027-02-01T00:00:00Z</published>
    <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>Body</p></div></content></entry></feed>`);
  assert.deepEqual(item, {
    title: 'Use <b> less',
    url: 'https://example.org/news/one',
    published_at: '2027-02-01T00:00:00.000Z',
    text: 'Body',
  });
});

test('reads RSS 1.0 with dc:date', () => {
  const [item] = parseItems(`<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
    xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>Feed</title></channel>
    <item><title>One</title><link>/one</link><dc:date>2027-02-01T10:00:00+01:00</dc:date></item></rdf:RDF>`);
  assert.equal(item.published_at, '2027-02-01T09:00:00.000Z');
});

const CLEAN_FEED = renderFeed([{ title: 'Café', text: 'One\ntwo', date: null }]);
const SAVED_FORMS = {
  'a UTF-8 byte order mark': `\ufeff${CLEAN_FEED}`,
  'UTF-16': Buffer.from(`\ufeff${CLEAN_FEED}`, 'utf16le'),
  'a declared ISO-8859-1': Buffer.from(
    `<?xml version="1.0" encoding="ISO-8859-1"?>${CLEAN_FEED}`,
    'latin1',
  ),
  'a blank line before a declared ISO-8859-1': Buffer.from(
    `\n<?xml version="1.0" encoding="ISO-8859-1"?>${CLEAN_FEED}`,
    'latin1',
  ),
  'CRLF line endings': CLEAN_FEED.replaceAll('\n', '\r\n'),
  'blank lines before the prolog': `\n\n<?xml version="1.0"?>${CLEAN_FEED}`,
};
for (const [description, content] of Object.entries(SAVED_FORMS)) {
  test(`reads the same items with ${description}`, () => {
    assert.deepEqual(parseItems(content), parseItems(CLEAN_FEED));
  });
}

test('returns text without markup, scripts or link targets', () => {
  const text = '<h2>Head</h2><p>A &amp; <a href="/x">b</a><img alt="c"></p><script>run()</script>';
  assert.equal(parseItem({ text }).text, 'Head\nA & b');
});

test('ignores a meta charset inside an item', () => {
  const feed = CLEAN_FEED.replace('One', '<![CDATA[<p>One</p><meta charset="iso-8859-1">]]>');
  assert.equal(parseItems(feed)[0].title, 'Café');
});

test('removes markup that was escaped twice', () => {
  assert.equal(parseItem({ text: '&lt;p&gt;It&amp;#8217;s open&lt;/p&gt;' }).text, 'It’s open');
});

test('separates a caption from the text after it', () => {
  assert.equal(
    parseItem({ text: '<figcaption>Ann Lee</figcaption>Voters' }).text,
    'Ann Lee\nVoters',
  );
});

const EXPECTED_TITLES = {
  'Rent<wages &amp; tax > fees': 'Rent<wages & tax > fees',
  'A <i>new</i> bridge': 'A new bridge',
  '<![CDATA[Vote today]]>': 'Vote today',
  'Vote\u001ftoday': 'Vote today',
};
for (const [title, expected] of Object.entries(EXPECTED_TITLES)) {
  test(`reads the title ${JSON.stringify(title)} as plain text`, () => {
    assert.equal(parseItem({ title }).title, expected);
  });
}

const ATOM_BODIES = {
  'HTML without a type': '<summary>&lt;p&gt;Body&lt;/p&gt;</summary>',
  'a Media RSS group': '<media:group><media:description>Body</media:description></media:group>',
};
for (const [description, body] of Object.entries(ATOM_BODIES)) {
  test(`reads an Atom entry’s text from ${description}`, () => {
    const [item] = parseItems(`<feed xmlns="http://www.w3.org/2005/Atom"
      xmlns:media="http://search.yahoo.com/mrss/"><entry><link href="one"/>${body}</entry></feed>`);
    assert.equal(item.text, 'Body');
  });
}

test('links a radio item without a page to its enclosure', () => {
  const [item] = parseItems(`<rss version="2.0"><channel><item><title>Bulletin</title>
    <enclosure url="/noon.mp3" type="audio/mpeg" length="1"/></item></channel></rss>`);
  assert.equal(item.url, 'https://example.org/noon.mp3');
});

test('reads a title with an unescaped "<"', () => {
  assert.equal(parseItems(CLEAN_FEED.replace('Café<', 'Wages < rent<'))[0].title, 'Wages < rent');
});

test('takes the description when the content is only a caption', () => {
  const feed = CLEAN_FEED.replace('</item>', '<content:encoded>AP</content:encoded></item>');
  assert.equal(parseItems(feed)[0].text, 'One two');
});

const EXPECTED_URLS = {
  'www.example.com/story': 'https://www.example.com/story',
  '//example.com/story': 'https://example.com/story',
  '/?p=1&amp;page=2': 'https://example.org/?p=1&page=2',
};
for (const [link, expected] of Object.entries(EXPECTED_URLS)) {
  test(`reads the link "${link}" as ${expected}`, () => {
    assert.equal(parseItem({ link }).url, expected);
  });
}

test('leaves out an item whose link is not http(s)', () => {
  assert.equal(parseItem({ link: 'javascript:run()' }), undefined);
});

test('keeps the id when link and guid move to https and gain tracking parameters', () => {
  const getId = (url) => parseItem({ link: url, guid: url }).id;
  assert.equal(
    getId('http://example.org/?p=1'),
    getId('https://example.org/?p=1&utm_source=rss&fbclid=x'),
  );
});

test('gives different ids to links that differ in another parameter', () => {
  assert.notEqual(parseItem({ link: '/?p=1' }).id, parseItem({ link: '/?p=2' }).id);
});

test('gives different ids to the same opaque guid on two sites', () => {
  const getId = (link) => parseItem({ link, guid: '42' }).id;
  assert.notEqual(getId('https://a.example.org/x'), getId('https://b.example.org/x'));
});

test('gives different ids to items that wrongly share a guid', () => {
  const [first, second] = parseItems(
    renderFeed(['One', 'Two'].map((title) => ({ title, guid: '0' }))),
  );
  assert.notEqual(first.id, second.id);
});

test('keeps the id when a guid that is not a URL gains tracking parameters', () => {
  assert.equal(parseItem({ guid: 'story-1' }).id, parseItem({ guid: 'story-1?utm_source=rss' }).id);
});

test('gives different ids to different stories on one page', () => {
  const [first, second] = parseItems(
    renderFeed(['One', 'Two'].map((title) => ({ title, link: `/notices#${title}` }))),
  );
  assert.notEqual(first.id, second.id);
});

test('gives one id to a story that is listed twice', () => {
  const [first, second] = parseItems(renderFeed([{ title: 'One' }, { title: 'One' }]));
  assert.equal(first.id, second.id);
});

const EXPECTED_DATES = {
  'Tue, 01 Jun 2027 10:00:00 BST': '2027-06-01T09:00:00.000Z',
  'Tue, 01 Jun 2027 10:00:00 -0400': '2027-06-01T14:00:00.000Z',
  'Tue, 01 Jun 27 10:00 EDT': '2027-06-01T14:00:00.000Z',
  '2027-06-01T10:00:00': '2027-06-01T10:00:00.000Z',
  '2027-06-01 10:00:00': '2027-06-01T10:00:00.000Z',
  '2027-06-01': '2027-06-01T00:00:00.000Z',
  'June 1, 2027 3:00 PM': '2027-06-01T15:00:00.000Z',
  '2099-01-01T00:00:00Z': now.toISOString(),
  'Tuesday, June 1, 2027 - 10:00': '2027-06-01T10:00:00.000Z',
  'June 1st, 2027 at 3:00pm': '2027-06-01T15:00:00.000Z',
  'Tue, 01 Jun 2027 10:00:00 GMT+2': '2027-06-01T08:00:00.000Z',
  '2027-06-01T10:00:00-04': '2027-06-01T14:00:00.000Z',
  'Thu, 01 Jan 1970 00:00:00 +0000': null,
  'mar, 05 ene 2027 10:00:00 -0600': '2027-01-05T16:00:00.000Z',
  'mar., 01 juin 2027 10:00:00 +0200': '2027-06-01T08:00:00.000Z',
  'Jun. 1, 2027, 3 p.m. EDT': '2027-06-01T19:00:00.000Z',
  'Tue, 01 Jun 2027 10:00:30 ET': '2027-06-01T14:00:30.000Z',
  'Tue, 05 Jan 2027 10:00:00 America/Los_Angeles': '2027-01-05T18:00:00.000Z',
  'Tue, 01 Jun 2027 10:00:00 (CEST)': '2027-06-01T08:00:00.000Z',
  '<time>Tue, 01 Jun 2027 10:00:00 +0000</time>': '2027-06-01T10:00:00.000Z',
  'Tue Jun 01 2027 10:00:00 GMT+0100 (British Summer Time)': '2027-06-01T09:00:00.000Z',
  '01-Jun-2027 10:00:00 GMT': '2027-06-01T10:00:00.000Z',
  'Tue, 06/15/2027 - 10:00': '2027-06-15T10:00:00.000Z',
  '15.06.2027 10:00': '2027-06-15T10:00:00.000Z',
  'Tue, 16 Feb 23:16:00 +0000': null,
  '01/06/2027': null,
  'Volume 5': null,
};
for (const [date, expected] of Object.entries(EXPECTED_DATES)) {
  test(`reads the date "${date}" as ${expected}`, () => {
    assert.equal(parseItem({ date }).published_at, expected);
  });
}

for (const content of ['', '<html><body>Moved</body></html>', '{"items":[]}']) {
  test(`rejects ${JSON.stringify(content)} as feed_invalid`, () => {
    assert.throws(() => parseItems(content), { code: 'feed_invalid' });
  });
}
