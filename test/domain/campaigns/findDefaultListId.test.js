import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDefaultListId } from '../../../functions/domain/campaigns/findDefaultListId.js';

const LISTS = [{ id: 'donors' }, { id: 'volunteers' }, { id: 'residents' }];

test('of several unused lists, none is the default', () => {
  assert.equal(findDefaultListId({ lists: LISTS, campaigns: [], scope: 'campaign' }), null);
});

test("the default is the scope's last used list that still exists", () => {
  const campaigns = [
    { created_at: '2027-01-01', scope: 'campaign', list_id: 'donors' },
    { created_at: '2027-01-02', scope: 'campaign', list_id: 'volunteers' },
    { created_at: '2027-01-03', scope: 'official', list_id: 'residents' },
    { created_at: '2027-01-04', scope: 'campaign', list_id: 'deleted' },
  ];
  assert.equal(findDefaultListId({ lists: LISTS, campaigns, scope: 'campaign' }), 'volunteers');
});
