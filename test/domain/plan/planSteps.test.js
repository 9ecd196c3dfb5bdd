import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { collectPlanFacts } from '../../../functions/domain/plan/collectPlanFacts.js';
import { PLAN_STEPS, PLANS } from '../../../functions/domain/plan/collections.js';
import {
  countProgress,
  listPlanSteps,
  listWeekSteps,
} from '../../../functions/domain/plan/planSteps.js';
import { STEP_TEMPLATES } from '../../../functions/domain/plan/stepTemplates.js';
import { listPurposes } from '../../../functions/domain/roles/purposes.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { LINKS } from '../../../src/data/links.js';
import { steps as stepTexts } from '../../../src/i18n/en/plan/steps.js';
import { tips } from '../../../src/i18n/en/plan/tips.js';

const NOW = new Date('2027-03-01T12:00:00Z');
const TEMPLATES = Object.values(STEP_TEMPLATES).flatMap(Object.entries);
const SECOND_ROUND = { id: 'round-2', start_date: '2027-02-01' };
const NO_RECORDS = {
  brandKits: [],
  samples: [],
  drafts: [],
  designs: [],
  events: [],
  campaigns: [],
  articles: [],
};
const ANNOUNCEMENT = {
  kind: 'post',
  scope: 'campaign',
  purpose: 'announcement',
  body: 'I am running.',
  created_at: '2027-02-01T12:00:00.000Z',
  published_at: '2027-02-02T12:00:00.000Z',
};

function listSteps({ plan: planValues, stepRecords = [], ...records } = {}) {
  const plan = { ...PLANS.defaults, id: 'round-1', start_date: '2027-01-07', ...planValues };
  const facts = collectPlanFacts({
    ...NO_RECORDS,
    plan,
    page: PUBLIC_PAGE.defaults,
    contactCount: 0,
    now: NOW,
    ...records,
  });
  const storedSteps = stepRecords.map((record) => ({
    ...PLAN_STEPS.defaults,
    plan_id: 'round-1',
    ...record,
  }));
  return listPlanSteps({ plan, electionDate: '2027-05-04', stepRecords: storedSteps, facts });
}

const findStep = (templateId, options) =>
  listSteps(options).find((step) => step.templateId === templateId);
const changeAnnounceStep = (values) => [
  { id: 'round-1-announce', template_id: 'announce', ...values },
];

test('every step has a title and a reason', () => {
  for (const [id] of TEMPLATES) assert.ok(stepTexts[id]?.title && stepTexts[id].reason, id);
});

test('every step opens a link, a purpose, an event type or the dates', () => {
  for (const [id, { target }] of TEMPLATES) {
    const { link, draft, eventType, isDates } = target;
    const purposeIds = listPurposes({ scope: 'campaign', kind: draft?.kind }).map(
      (purpose) => purpose.id,
    );
    assert.ok(
      isDates ||
        LINKS[link?.name] ||
        purposeIds.includes(draft?.purpose) ||
        SCOPE_TABLE.campaign.eventTypes.includes(eventType),
      id,
    );
  }
});

test('no step of an empty account is done', () => {
  assert.equal(countProgress(listSteps()).doneCount, 0);
});

test('a published post completes the step with its purpose', () => {
  assert.equal(findStep('announce', { drafts: [ANNOUNCEMENT] }).status, 'done');
});

test('an unpublished post completes no step', () => {
  assert.equal(
    findStep('announce', { drafts: [{ ...ANNOUNCEMENT, published_at: null }] }).status,
    'open',
  );
});

test('a post from an earlier round completes no step', () => {
  const plan = { started_at: '2027-02-20T00:00:00.000Z' };
  assert.equal(findStep('announce', { plan, drafts: [ANNOUNCEMENT] }).status, 'open');
});

for (const [description, event, expectedStatus] of [
  ['a past campaign', { scope: 'campaign', ends_at: '2027-02-20T20:00:00.000Z' }, 'done'],
  ['a future campaign', { scope: 'campaign', ends_at: '2027-03-20T20:00:00.000Z' }, 'open'],
  ['a past official', { scope: 'official', ends_at: '2027-02-20T20:00:00.000Z' }, 'open'],
]) {
  test(`${description} town hall leaves its step ${expectedStatus}`, () => {
    assert.equal(
      findStep('town_hall', { events: [{ ...event, type: 'town_hall' }] }).status,
      expectedStatus,
    );
  });
}

test('a stored status overrules the data', () => {
  const stepRecords = changeAnnounceStep({ status: 'open' });
  assert.equal(findStep('announce', { stepRecords, drafts: [ANNOUNCEMENT] }).status, 'open');
});

test('a moved step joins the phase of its new date', () => {
  const stepRecords = changeAnnounceStep({ due_date: '2027-05-01' });
  assert.equal(findStep('announce', { stepRecords }).phaseId, 'get_out_the_vote');
});

test('omits an own step that was due before this round', () => {
  const stepRecords = [{ id: 'own', title: 'Signs', due_date: '2027-01-31' }];
  assert.equal(findStep(null, { plan: SECOND_ROUND, stepRecords }), undefined);
});

test('keeps an own step of an earlier round that is due in this one', () => {
  const stepRecords = [{ id: 'own', title: 'Signs', due_date: '2027-03-01' }];
  assert.equal(findStep(null, { plan: SECOND_ROUND, stepRecords }).title, 'Signs');
});

test('the week holds overdue steps and those of the next seven days', () => {
  const steps = ['2027-01-10', '2027-03-07', '2027-03-08'].map((dueDate) => ({
    dueDate,
    status: 'open',
  }));
  assert.deepEqual(listWeekSteps(steps, '2027-03-01'), steps.slice(0, 2));
});

test('progress leaves out skipped steps', () => {
  const steps = ['done', 'open', 'skipped'].map((status) => ({ status }));
  assert.deepEqual(countProgress(steps), { doneCount: 1, totalCount: 2 });
});

test('every step that happens outside the app has tips', () => {
  const templateIds = TEMPLATES.filter(([, { target }]) => target.eventType).map(([id]) => id);
  assert.deepEqual(Object.keys(tips), templateIds);
});
