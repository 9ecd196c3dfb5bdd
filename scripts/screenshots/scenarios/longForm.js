export async function captureScreens(preview) {
  const { captureScreen, pressControl, findControl, fillField, waitForText, openTab } = preview;
  await preview.signIn({ role: 'candidate' });
  await openTab('Create');
  await pressControl(/^Town hall at Eastside Library/);
  await waitForText('1 thing to check');
  await captureScreen('02-speech-text');
  await pressControl('Brief', 'tab');
  await captureScreen('01-speech-brief');
  await pressControl('Finish', 'tab');
  await captureScreen('03-speech-finish');
  await pressControl('Open teleprompter');
  await captureScreen('04-teleprompter');
  await pressControl('Close teleprompter');
  await pressControl('Back');

  await pressControl(/^Reyes proposes a repair hotline/);
  await captureScreen('06-release-finish');
  await findControl('Email it to your contacts').scrollIntoViewIfNeeded();
  await captureScreen('07-release-options');
  await pressControl('Brief', 'tab');
  await captureScreen('05-release-brief');
  await pressControl('Back');

  await pressControl('Start something new');
  await pressControl('New reply');
  await fillField('Their text', 'The night bus runs half empty. Why should I pay for it?');
  await pressControl('Disagree', 'radio');
  await captureScreen('08-reply-brief');
}
