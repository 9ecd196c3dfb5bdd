const SCREEN_BUTTONS = {
  profile: /^Profile/,
  topics: /^Topics/,
  notifications: /^Notifications/,
  credits: /^Assistant and credits/,
  privacy: /^Privacy notice/,
  licenses: /^Licenses/,
  delete: /^Delete account/,
};

export async function captureScreens({ captureScreen, pressControl, signIn, waitForText }) {
  await signIn();
  await pressControl('Settings');
  await captureScreen('list');
  for (const [name, buttonName] of Object.entries(SCREEN_BUTTONS)) {
    await pressControl(buttonName);
    await captureScreen(name);
    await pressControl('Back');
  }
  await captureScreen('list-end');
  await pressControl(/^Sign out/);
  await pressControl('Try the app');
  await captureScreen('trial-role');
  await pressControl('Start exploring');
  await waitForText('This is a made-up trial profile.');
  await captureScreen('trial-home');
}
