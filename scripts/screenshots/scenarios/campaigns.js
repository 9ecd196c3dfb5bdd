export async function captureScreens({
  signIn,
  captureScreen,
  pressControl,
  waitForText,
  openTab,
}) {
  await signIn();
  await openTab('Reach');
  await openTab('Campaigns');
  await waitForText('Drafts');
  await captureScreen('01-campaigns');
  await pressControl(/^What I heard/);
  await captureScreen('02-report');
  await pressControl('Failed: 2');
  await waitForText('still busy');
  await captureScreen('03-failures');
  await pressControl('Back');
  await pressControl('Back');

  await pressControl(/^Thursday: help/);
  await captureScreen('04-composer');
  await pressControl('Preview');
  await captureScreen('05-preview');
  await pressControl('Back');
  await pressControl('Send me a test');
  await waitForText('Test sent');
  await pressControl('Send');
  await waitForText('won’t get it');
  await captureScreen('06-confirmation');
  await pressControl('Close');

  await openTab('Text message');
  await captureScreen('07-text');
  await pressControl('Send');
  await pressControl('Schedule');
  await captureScreen('08-schedule');
}
