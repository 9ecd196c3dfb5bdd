export async function captureScreens({ captureScreen, signIn, pressControl, waitForText }) {
  await signIn({ role: 'both' });
  await waitForText('This week’s steps');
  await captureScreen('01-home-campaign');
  await pressControl('Official', 'tab');
  await captureScreen('02-home-official');
  await pressControl('Settings');
  await pressControl(/^Role/);
  await captureScreen('03-role');
}
