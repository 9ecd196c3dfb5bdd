export async function captureScreens(preview) {
  const { signIn, captureScreen, pressControl, fillField, openTab } = preview;
  await signIn({ role: 'candidate', isEmpty: true });
  await openTab('Page');
  await preview.waitForText('Your page in five minutes');
  await captureScreen('1-empty');
  await pressControl('Set up my page');
  await captureScreen('2-bio');
  await pressControl('Continue');
  await fillField('Your priorities', 'Safe streets, fair rents, and buses that run late.');
  await captureScreen('3-priorities');
  await pressControl('Continue');
  await captureScreen('4-positions');
  await pressControl('Continue');
  await captureScreen('5-contacts');
  await pressControl('Continue');
  await captureScreen('6-appearance');
  await pressControl('Review and publish');
  await captureScreen('7-review');
}
