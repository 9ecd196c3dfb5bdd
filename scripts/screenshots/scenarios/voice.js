import { candidateVoice } from '../../../src/data/sample/voice/candidate.js';

export async function captureScreens(preview) {
  const { page, signIn, captureScreen, pressControl, fillField, findControl, waitForText } =
    preview;
  const pressRow = (name) =>
    page.getByRole('button', { name }).filter({ visible: true }).last().click();
  await signIn({ role: 'candidate' });
  await pressControl('New post');
  await fillField('Your idea', 'Reopen the pool.');
  await pressRow(/^Tone for this draft/);
  await captureScreen('00-tone');
  await pressControl('Done');
  await pressControl('Write it myself');
  await fillField(
    'Post text',
    'Neighbors, the pool is closed again. Kids utilize it all summer. We can open it. Tell the stakeholders.',
  );
  await waitForText('Compared with');
  await captureScreen('00-style-match');
  await pressControl('Back');

  await pressControl('Settings');
  await pressRow(/^My voice/);
  await waitForText('Learned from your edits');
  await captureScreen('01-my-voice');
  await pressControl('Opens “Neighbors,”');
  await captureScreen('02-trait');
  await pressControl('Close');
  await pressControl('See edits');
  await captureScreen('03-edits');
  await pressControl('Close');

  await pressControl('My rules');
  await captureScreen('04-rules');
  await pressControl('Add a swap');
  await fillField('Instead of', 'partners');
  await fillField('Say', 'stakeholders');
  await pressControl('Save');
  await captureScreen('05-rule-error');
  await fillField('Say', 'friends');
  await pressControl('Save');
  await findControl('The assistant writes in: English').scrollIntoViewIfNeeded();
  await captureScreen('06-preferences');
  await pressControl('Back');

  await pressControl('Writing samples');
  await captureScreen('07-samples');
  await pressRow(/we filled the room/);
  await captureScreen('08-sample');
  await pressControl('Close');
  await pressControl('Add samples');
  await fillField('Something you wrote', candidateVoice.posts.slice(0, 2).join('\n---\n'));
  await captureScreen('09-add-samples');
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('Reset my voice');
  await pressControl('Reset everything');
  await waitForText('Add three or more');
  await captureScreen('10-empty');
  await pressControl('Answer three questions');
  await captureScreen('11-questions');
}
