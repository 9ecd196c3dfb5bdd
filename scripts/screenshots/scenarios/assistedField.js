export async function captureScreens(preview) {
  const { captureScreen, pressControl, findControl, fillField, openTab, page } = preview;
  await preview.signIn({ role: 'candidate' });
  await openTab('Page');
  await pressControl('Photo and bio');
  await pressControl('Draft for me');
  await fillField('What ties you to this area?', 'I grew up on Elm Street and coach softball.');
  await captureScreen('01-questions');
  await pressControl('Draft · 1 credit');
  await findControl('Use this').scrollIntoViewIfNeeded();
  await captureScreen('02-held-text');
  await pressControl('Use this');
  await captureScreen('03-versions');

  await pressControl('Translate · 1 credit');
  await captureScreen('04-translate');
  await pressControl('Close');
  await pressControl('Ask for a change · 1 credit');
  await captureScreen('05-instruction');
  await pressControl('Close');

  await page.locator('textarea:visible').last().fill('I have lived here since [year].');
  await pressControl('Fill in');
  await captureScreen('06-placeholder');
}
