import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSolicitations } from '../../../functions/domain/roles/findSolicitations.js';

const REQUESTS_BY_TYPE = {
  vote: [
    'Please vote for me on May 4.',
    'The park is open. Re-elect Priya Nair.',
    'Vote for Priya Nair!',
    'Vote Nair on May 4.',
    'Elect Dana Reyes.',
    'I’m asking for your vote.',
    'I hope to earn your vote this spring.',
    'Join our campaign today.',
    'Help me win a second term.',
    'VOTE FOR ME',
    'On 7 May, vote Whitfield.',
    'Give me your first preference on Friday.',
    'Support my campaign for commissioner.',
    '#VoteReyes',
    'I need you with me on April 2.',
    'Send Carla Gomez to the State House.',
    'I am seeking another term and would value your support.',
    'Look for my name on the ballot.',
    'Vota por mí el 4 de mayo.',
    'Ayúdame a reelegirme.',
    'Te pido tu apoyo en las urnas.',
    'Con tu voto seguiremos avanzando.',
  ],
  money: [
    'Donate to my campaign.',
    'Can you chip in $10?',
    'Chip in before midnight.',
    'Please donate.',
    'Donate today!',
    'Donate to my campaign to keep Riverton moving.',
    'I saved the hospital. Donate today to help me win.',
    'Your $25 contribution keeps our campaign on the air.',
    'Come to my fundraiser on Friday.',
    'Even $5 makes a difference in a race this close.',
    'A gift of $50 pays for 100 door hangers.',
    'Make checks payable to Friends of Priya Nair.',
    'Dona a nuestra campaña.',
    'Colabora con mi campaña con lo que puedas.',
  ],
};

const OFFICIAL_SENTENCES = [
  'The council will vote for a new chair on Monday.',
  'I voted for the budget because it funds the library.',
  'Vote for your favorite playground design.',
  'Vote Tuesday at Eastside Library.',
  'Polls are open until 8. Remember to vote.',
  'Mayor-elect Nair visited the school.',
  'Please donate coats at the fire station.',
  'Thank you for contributing to the discussion.',
  'The vote for US Route 12 repairs passed.',
  'Every dog needs a chip in its ear.',
  'The food bank’s shelves are empty. Donate today.',
  'Haz una donación a la Cruz Roja.',
  'Support our campaign to save the post office.',
  'Únete a nuestra campaña de vacunación.',
  'Thank you for voting for me.',
  'You didn’t elect me to stay quiet.',
  'Vote Delayed on Zoning Plan',
  'We need your help clearing storm drains.',
  'We need your help as a poll worker on election day.',
  'Every dollar goes to the library roof.',
  'The state will chip in $2 million for the bridge.',
];

for (const [expectedType, sentences] of Object.entries(REQUESTS_BY_TYPE)) {
  for (const sentence of sentences) {
    test(`flags "${sentence}" once, as ${expectedType}`, () => {
      assert.deepEqual(
        findSolicitations(sentence).map(({ type }) => type),
        [expectedType],
      );
    });
  }
}

for (const sentence of OFFICIAL_SENTENCES) {
  test(`does not flag "${sentence}"`, () => {
    assert.deepEqual(findSolicitations(sentence), []);
  });
}

test('returns the range of the request', () => {
  assert.deepEqual(findSolicitations('🎉 So vote for me.'), [{ start: 6, end: 17, type: 'vote' }]);
});
