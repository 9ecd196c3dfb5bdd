export async function captureScreens(preview) {
  const { signIn, captureScreen, pressControl, fillField, waitForText, openTab } = preview;
  await signIn({ role: 'official' });
  await openTab('Page');
  await pressControl(/^Inbox/);
  await captureScreen('1-open');
  await pressControl(/^Devon Achebe/);
  await captureScreen('2-message');
  await fillField(
    'Your reply',
    'Thank you for writing. Eastside is first in line for Sunday hours.',
  );
  await captureScreen('3-reply');
  await pressControl('Send reply');
  await waitForText('Reply sent');
  await captureScreen('4-sent');
  await pressControl('Back');
  await pressControl('Waiting', 'tab');
  await captureScreen('5-waiting');
  await pressControl(/^Harold Nguyen/);
  await captureScreen('6-follow-up');
  await pressControl('Back');
  await pressControl('Add a request');
  await captureScreen('7-request');
}
