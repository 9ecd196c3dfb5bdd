import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { getDevConfig } from '../../dev/connectEmulators.js';
import { createFakeBackend } from '../../test/fakes/createFakeBackend.js';
import { createFakeDevice } from '../../test/fakes/device/index.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { strings } from '../i18n/strings.js';

const OWN_TEXT =
  'Neighbors, the ferry carried 7,350 riders last month. We can keep it running. Come to the hearing and say so with me. We need you there.';

async function startTrial() {
  const services = {
    ...createFakeDevice(),
    config: getDevConfig(),
    backend: createFakeBackend({ isSignedIn: false }),
  };
  render(<App services={services} />);
  await pressControl('Try the app');
  await pressControl('Start exploring');
  return services;
}

async function startTrialPost() {
  await startTrial();
  await pressControl('New post');
  await screen.findByLabelText('Your idea');
}

async function writeOwnPost() {
  await startTrialPost();
  await pressControl('Write it myself');
  await fillField('Post text', OWN_TEXT);
}

test('a suggested idea gets a text that is labeled as an example', async () => {
  await startTrialPost();
  await pressControl('Parents ask for a crossing on Elm Street');
  await pressControl('Show an example');
  await screen.findByDisplayValue(/^Elm Street needs a real crossing/);
  expect(screen.getByText(/^This is an example/)).toBeVisible();
});

test("the visitor's own idea gets the invitation to sign up", async () => {
  await startTrialPost();
  await fillField('Your idea', 'My own idea');
  await screen.findByDisplayValue('My own idea');
  await pressControl('Draft · 1 credit');
  expect(await screen.findByText(strings.common.signUp.title)).toBeVisible();
});

test("style analysis judges the visitor's own text", async () => {
  await writeOwnPost();
  expect(await screen.findByText(/^Compared with \d+ of your texts/)).toBeVisible();
});

test("the fact check marks a figure in the visitor's own text", async () => {
  await writeOwnPost();
  await pressControl(/^Check my facts/);
  expect(await screen.findByText(/^Check “7,350/)).toBeVisible();
});

test("the page preview renders the visitor's own name", async () => {
  const { HtmlView } = await startTrial();
  await pressControl('Settings');
  await pressControl(/^Profile/);
  await fillField('Your name', 'Robin Visitor');
  await pressControl('Back');
  await screen.findByText('Appearance');
  await pressControl('Back');
  await openTab('Page');
  await pressControl('Preview');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(HtmlView).props.html).toContain('Robin Visitor'),
  );
});

test("the design editor takes the visitor's own words", async () => {
  await startTrial();
  await pressControl('New design');
  await pressControl('Introduction template');
  fireEvent(await screen.findByLabelText('Edit text: Meet Dana'), 'accessibilityAction');
  await fillField('Words', 'Hello Riverton');
  await pressControl('Done');
  expect(await screen.findByLabelText('Edit text: Hello Riverton')).toBeOnTheScreen();
});
