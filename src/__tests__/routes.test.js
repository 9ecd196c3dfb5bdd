// Opens every route in the trial, on a backend that fails the test when it is used.

import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { getDevConfig } from '../../dev/connectEmulators.js';
import { createFakeDevice } from '../../test/fakes/device/index.js';
import { pressControl } from '../../test/jest/interactions.js';
import { listUnwrappedStrings } from '../../test/jest/listUnwrappedStrings.js';
import { LINKS } from '../data/links.js';
import { buildSampleRecords } from '../data/sample/index.js';
import { buildSampleProfile } from '../data/sample/profile.js';
import { strings } from '../i18n/strings.js';
import { FEATURE_ROUTES, TAB_SCREENS } from '../navigation/routes/index.js';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

/** Returns one set of params that satisfies every route. */
function buildRouteParams(role) {
  const now = new Date();
  const samples = buildSampleRecords({ profile: buildSampleProfile(role, now), now });
  const findRecord = (name) =>
    samples.find(({ collection }) => collection.name === name).records[0];
  return {
    articleId: findRecord('articles').id,
    campaignId: findRecord('campaigns').id,
    contactId: findRecord('contacts').id,
    designId: findRecord('designs').id,
    draftId: findRecord('drafts').id,
    eventId: findRecord('events').id,
    listId: findRecord('contact_lists').id,
    messageId: findRecord('inbox_messages').id,
    positionId: findRecord('public_page').positions[0].id,
    itemId: 'new-item',
    channel: 'email',
    status: 'failed',
    type: role === 'candidate' ? 'won' : 'run_again',
    email: 'dana@example.org',
    url: 'https://example.org/p/dana',
  };
}

function listDestinations(role) {
  const params = buildRouteParams(role);
  const linkedTabs = Object.values(LINKS)
    .map((resolveLink) => resolveLink({}, createFakeDevice()))
    .filter(([name]) => name === 'Tabs');
  return [...linkedTabs, ...Object.keys(FEATURE_ROUTES).map((name) => [name, params])];
}

const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));

/** Describes each control on screen that lacks an accessible name or role. */
function listInaccessibleControls() {
  const isControl = ({ type, props }) =>
    typeof type === 'string' &&
    (INPUT_TYPES.includes(type) || (props.onClick !== undefined && props.accessible !== false));
  return screen.UNSAFE_root.findAll(isControl).flatMap((node) => {
    const { props, type } = node;
    const name = props['aria-label'] ?? props.accessibilityLabel ?? getText(node);
    const role = INPUT_TYPES.includes(type) ? type : (props.role ?? props.accessibilityRole);
    return role && /[\p{L}\p{N}]/u.test(name) ? [] : [`role ${role}, name "${name}"`];
  });
}

test.each(['candidate', 'official'])(
  'every route opens in the %s trial, accessibly and without the network',
  async (role) => {
    const requestNetwork = jest.fn();
    const services = {
      ...createFakeDevice(),
      config: getDevConfig(),
      backend: {
        subscribeToUser(listener) {
          listener(null);
          return jest.fn();
        },
        callFunction: requestNetwork,
        createRemoteStore: requestNetwork,
      },
    };
    jest.spyOn(globalThis, 'fetch').mockImplementation(requestNetwork);
    render(<App services={services} />);
    await pressControl('Try the app');
    await pressControl(strings.trial.roles[role].title, 'radio');
    await pressControl('Start exploring');
    await screen.findByLabelText('Home');
    const navigation = screen.UNSAFE_getByType(TAB_SCREENS.Home).props.navigation.getParent();

    for (const destination of listDestinations(role)) {
      await act(async () => navigation.navigate(...destination));
      await waitFor(() =>
        expect([destination[0], screen.queryAllByLabelText('Loading').length]).toEqual([
          destination[0],
          0,
        ]),
      );
      const findings = [
        ...services.log.reportedErrors,
        ...listInaccessibleControls(),
        ...listUnwrappedStrings(),
        ...requestNetwork.mock.calls,
      ];
      expect([destination[0], findings]).toEqual([destination[0], []]);
      await act(async () => navigation.popTo('Tabs'));
    }
  },
);

test('every link names an existing route', () => {
  const routeNames = Object.values(LINKS).map((resolveLink) => {
    const [name, params] = resolveLink({}, createFakeDevice());
    return name === 'Tabs' ? params.screen : name;
  });
  expect(Object.keys({ ...TAB_SCREENS, ...FEATURE_ROUTES })).toEqual(
    expect.arrayContaining(routeNames),
  );
});
