export async function captureScreens({
  page,
  signIn,
  openTab,
  pressControl,
  fillField,
  waitForText,
  captureScreen,
}) {
  const pressText = (text) => page.getByText(text).filter({ visible: true }).last().click();
  await signIn();
  await openTab('Reach');
  await pressControl('Calendar', 'tab');
  await waitForText('Agenda');
  await captureScreen('01-month');
  await pressControl('Agenda');
  await captureScreen('02-agenda');
  await pressText('Town hall on the night bus');
  await captureScreen('03-event');
  await pressControl('More actions for Town hall on the night bus');
  await captureScreen('04-actions');
  await pressControl('Close');
  await pressControl('Back');

  await pressControl('Month');
  await pressControl('Add event');
  await fillField('Title', 'Coffee with Dana');
  await pressText('Doesn’t repeat');
  await captureScreen('05-repeat');
  await pressText(/^Monthly on the/);
  await pressControl('Show on my public page', 'switch');
  await captureScreen('06-new-event');
  await pressControl('Save event');
  await waitForText('Update your page?');
  await captureScreen('07-publish');
}
