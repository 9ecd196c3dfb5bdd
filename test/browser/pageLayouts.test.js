import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { PAGE_LAYOUTS, PAGE_LOCALES } from '../../functions/domain/page/collections.js';
import { ROLES } from '../../functions/domain/profile/collections.js';
import { PORTRAIT_JPEGS } from '../../src/data/sample/portraits.js';
import { createPageServer, createPublishedPage, postForm } from '../support/createPageServer.js';
import { launchChromium } from '../support/launchChromium.js';
import {
  BRAND_KITS,
  buildActions,
  buildPublicEvent,
  buildUsualPage,
} from '../support/pageFixtures.js';

const NOW = new Date('2027-02-01T15:00:00Z');
const WEEK_LATER = new Date('2027-02-08T15:00:00Z');

const [server, browser] = await Promise.all([createPageServer(), launchChromium()]);
server.context.clock.setTime(NOW);
after(() => Promise.all([browser.close(), server.close()]));

async function publishFullPage({ page, ...options }) {
  const { url } = await createPublishedPage(server, {
    page: buildUsualPage({ photo_path: 'portrait', is_progress_shown: true, ...page }),
    assets: [{ id: 'portrait', data: PORTRAIT_JPEGS.candidate }],
    events: [NOW, WEEK_LATER].map((now, index) =>
      buildPublicEvent(now, { id: `event-${index}`, scope: 'official' }),
    ),
    ...options,
  });
  return url;
}

/** Resolves to the `page`, its console `errors` and the `requestUrls` of its resources. */
async function openPage(context, url) {
  const page = await browser.newPage();
  context.after(() => page.close());
  const errors = [];
  const requestUrls = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto(url);
  return { page, errors, requestUrls };
}

async function assertAccessible(page) {
  await page.evaluate(axe.source);
  for (const width of [320, 1440]) {
    await page.setViewportSize({ width, height: 900 });
    const { violations } = await page.evaluate(() =>
      globalThis.axe.run({ rules: { 'target-size': { enabled: true } } }),
    );
    const descriptions = violations.map(
      ({ id, nodes }) => `${id} at ${width} px: ${nodes[0].html}`,
    );
    assert.deepEqual(descriptions, []);
  }
}

for (const layout of PAGE_LAYOUTS) {
  BRAND_KITS.forEach((brandKit, index) => {
    const [role, locale] = [ROLES[index], PAGE_LOCALES[index]];
    test(`${layout} has no axe violation as ${role}, in ${locale} and ${brandKit.colors}`, async (context) => {
      const url = await publishFullPage({
        role,
        brandKit: { ...brandKit, logo_path: 'portrait' },
        page: { layout, locale },
      });
      await assertAccessible((await openPage(context, url)).page);
    });
  });

  test(`an empty ${layout} page has no axe violation`, async (context) => {
    const { url } = await createPublishedPage(server, { page: { layout } });
    await assertAccessible((await openPage(context, url)).page);
  });

  test(`${layout} loads only its font and photo, without a policy violation`, async (context) => {
    const url = await publishFullPage({ page: { layout } });
    const { errors, requestUrls } = await openPage(context, url);
    assert.deepEqual(errors, []);
    assert.deepEqual(requestUrls.sort(), [
      url,
      `${url}/fonts/nunito.woff2`,
      `${url}/images/photo/portrait`,
    ]);
  });

  test(`${layout} does not scroll sideways with unbroken text, from 320 to 1,440 px`, async (context) => {
    const text = 'W'.repeat(80);
    const item = { title: text, text };
    const url = await publishFullPage({
      profile: { display_name: text, office: text, region: text },
      page: {
        layout,
        locale: 'es',
        headline: text,
        bio: text,
        priorities: text,
        positions: [item],
        actions: [item],
        contacts: [{ type: 'email', value: `${text}@example.org` }],
      },
    });
    const { page } = await openPage(context, url);
    for (const width of [320, 640, 960, 1088, 1440]) {
      await page.setViewportSize({ width, height: 900 });
      assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), width);
    }
  });

  test(`${layout} prints all fifty actions and no form`, async (context) => {
    const { page } = await openPage(
      context,
      await publishFullPage({ page: { layout, actions: buildActions(50) } }),
    );
    await page.emulateMedia({ media: 'print' });
    const countVisible = (selector) =>
      page
        .locator(selector)
        .evaluateAll((elements) => elements.filter((element) => element.checkVisibility()).length);
    assert.deepEqual([await countVisible('.actions li'), await countVisible('form')], [50, 0]);
  });
}

test('the banner keeps its sign-up link on screen at the end of the page', async (context) => {
  const { page } = await openPage(context, await publishFullPage({ page: { layout: 'banner' } }));
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  const { y } = await page.getByRole('link', { name: 'Sign up' }).boundingBox();
  assert.ok(y >= 0, `The link is at y = ${y}`);
});

for (const path of ['join', 'join/sent', 'report', 'privacy', 'confirm/expired', 'unknown']) {
  test(`the page at /${path} has no axe violation`, async (context) => {
    const { url } = await createPublishedPage(server, { brandKit: BRAND_KITS[2] });
    await assertAccessible((await openPage(context, `${url}/${path}`)).page);
  });
}

test('the confirmation page has no axe violation', async (context) => {
  const { url } = await createPublishedPage(server);
  await postForm(`${url}/join`, { name: 'Sam', email: 'sam@example.org' });
  const [confirmationUrl] = /http\S+/.exec(server.smtp.findMessages('sam@example.org')[0].text);
  await assertAccessible((await openPage(context, confirmationUrl)).page);
});

test('a form with errors has no axe violation', async (context) => {
  const { url } = await createPublishedPage(server);
  const { page } = await openPage(context, `${url}/join`);
  await page.getByLabel('Your name').fill('Sam');
  await page.getByLabel('Email').fill('sam@example');
  await page.getByText('Add a phone number').click();
  await page.getByLabel('text messages').check();
  await page.getByRole('button', { name: 'Sign up' }).click();
  await page.getByRole('alert').waitFor();
  await assertAccessible(page);
});
