import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from '../../../functions/domain/profile/collections.js';
import { describeRoleForPrompt } from '../../../functions/domain/roles/describeRole.js';
import { findDateProblem } from '../../../functions/domain/roles/findDateProblem.js';
import { getPageMode } from '../../../functions/domain/roles/getPageMode.js';
import { listPurposes } from '../../../functions/domain/roles/purposes.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { getCalendarDate } from '../../../functions/domain/time.js';
import { roles as roleTexts } from '../../../src/i18n/en/roles.js';

const TODAY = '2027-03-18';
const CANDIDATE = { role: 'candidate', election_date: '2027-05-04' };
const INCUMBENT = { ...CANDIDATE, role: 'both' };

const buildPrompt = (profile, scope, today = TODAY) =>
  describeRoleForPrompt({ profile, scope, today }).join('\n');

for (const role of ROLES) {
  test(`role ${role} has at least ten purposes with a guiding question`, () => {
    const purposes = listPurposes({ role });
    assert.ok(purposes.length >= 10);
    for (const { id } of purposes) assert.match(roleTexts.purposes[id].question, /\?$/);
  });
}

test('every event type has a label', () => {
  const eventTypes = Object.values(SCOPE_TABLE).flatMap((entry) => entry.eventTypes);
  assert.deepEqual(
    eventTypes.filter((type) => !roleTexts.eventTypes[type]),
    [],
  );
});

test('the prompt forbids a candidate to claim the office', () => {
  assert.match(buildPrompt(CANDIDATE, 'campaign'), /does not hold this office/);
});

test('the prompt gives election day and the days until it', () => {
  assert.match(buildPrompt(CANDIDATE, 'campaign'), /2027-05-04\. Days until then: 47\./);
});

test('the prompt forbids asking for votes after election day', () => {
  assert.match(buildPrompt(CANDIDATE, 'campaign', '2027-05-05'), /Never ask for votes/);
});

test("an incumbent's official prompt forbids asking for votes or money", () => {
  assert.match(buildPrompt(INCUMBENT, 'official'), /Never ask for votes, money/);
});

test("an incumbent's official page asks for no votes", () => {
  assert.equal(
    getPageMode({ profile: INCUMBENT, pageScope: 'official', today: TODAY }).isAskingForVotes,
    false,
  );
});

test('a winner does not hold the office before the term starts', () => {
  const profile = { role: 'official', term_start_date: '2027-07-01' };
  assert.equal(getPageMode({ profile, today: TODAY }).titleKey, 'elected');
});

for (const [timeZone, midnight] of [
  ['Etc/GMT+8', '2027-05-05T00:00:00-08:00'],
  ['Pacific/Tongatapu', '2027-05-05T00:00:00+13:00'],
]) {
  test(`a page in ${timeZone} asks for votes until local midnight of election day`, () => {
    const isAskingAt = (timeMs) =>
      getPageMode({ profile: CANDIDATE, today: getCalendarDate(timeMs, timeZone) })
        .isAskingForVotes;
    assert.deepEqual([Date.parse(midnight) - 1, Date.parse(midnight)].map(isAskingAt), [
      true,
      false,
    ]);
  });
}

for (const [expectedProblem, name, values] of [
  ['election_in_past', 'election_date', { election_date: '2027-03-17' }],
  ['election_too_far', 'election_date', { election_date: '2072-05-04' }],
  [
    'term_ends_before_start',
    'term_end_date',
    { term_start_date: '2027-01-02', term_end_date: '2027-01-01' },
  ],
  ['after_election', 'filing_date', { election_date: '2027-05-04', filing_date: '2027-05-05' }],
]) {
  test(`reports the date problem ${expectedProblem}`, () => {
    assert.equal(findDateProblem(name, values, TODAY), expectedProblem);
  });
}

test('the campaign prompt states a key date that the user entered', () => {
  const plan = { early_voting_date: '2027-04-20' };
  const lines = describeRoleForPrompt({ profile: CANDIDATE, plan, today: TODAY });
  assert.match(lines.join('\n'), /early voting: 2027-04-20/);
});

test('the prompt stops asking for votes once a result is entered on election day', () => {
  const plan = { result: 'lost' };
  const lines = describeRoleForPrompt({ profile: CANDIDATE, plan, today: '2027-05-04' });
  assert.match(lines.join('\n'), /Never ask for votes/);
});
