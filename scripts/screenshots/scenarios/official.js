export async function captureScreens({ captureScreen, signIn, pressControl, waitForText }) {
  await signIn({ role: 'official' });
  await waitForText('What you’re working on');
  await captureScreen('01-home');
  await pressControl(/commitments delivered/);
  await captureScreen('02-commitments');
  await pressControl(/Delivered · \d/);
  await captureScreen('03-commitment');
  await pressControl('Record an action');
  await captureScreen('04-record-action');
  await pressControl('Close');
  await pressControl('Back');
  await pressControl(/^Draft your \w+ update/);
  await captureScreen('05-monthly-update');
}
