export async function captureScreens(preview) {
  const { captureScreen, pressControl, findControl, waitForText, openTab, page } = preview;
  await preview.signIn({ role: 'candidate' });
  await openTab('Create');
  await waitForText('Keep the late Route 12');
  await captureScreen('01-create');
  await pressControl('Start something new');
  await captureScreen('02-menu');
  await pressControl('New post');
  await waitForText('What do you want to say?');
  await captureScreen('03-idea');
  await pressControl('Back');

  await pressControl(/^Keep the late Route 12/);
  await waitForText('Check “1,400 riders”');
  await captureScreen('04-text');
  await pressControl('Bolder · 1 credit');
  await findControl('Undo rewrite').waitFor();
  await page.getByText('Version 1 of 3').scrollIntoViewIfNeeded();
  await captureScreen('05-changes');
  await pressControl('History');
  await captureScreen('06-history');
  await pressControl('Close');
  await pressControl('Report this text');
  await captureScreen('07-report');
  await pressControl('Close');
  await pressControl('Adapt for channels');
  await pressControl('Continue to publish');
  await captureScreen('08-publish');
}
