export async function captureScreens({
  page,
  signIn,
  openTab,
  pressControl,
  fillField,
  waitForText,
  setOffline,
  captureScreen,
}) {
  const pressText = (text) => page.getByText(text).filter({ visible: true }).last().click();
  await signIn();
  const ticker = page.getByRole('button', { name: /Valley Radio|Riverton Courier/ });
  await ticker.dragTo(ticker, {
    sourcePosition: { x: 240, y: 40 },
    targetPosition: { x: 60, y: 40 },
    steps: 8,
  });
  await captureScreen('00-ticker');
  await openTab('News');
  await waitForText('Market Hall');
  await captureScreen('01-feed');

  await pressText('Route 12 night buses face cuts');
  await captureScreen('02-article');
  await pressControl('Summarize · 1 credit');
  await waitForText('Written by AI');
  await captureScreen('03-summary');
  await pressControl('Back');

  await pressText(/^Mentions · \d/);
  await captureScreen('04-mentions');
  await pressText('Parents ask for a crossing');
  await captureScreen('05-mention');
  await pressControl('Back');
  await pressText('Names we look for');
  await fillField('Another form of your name', 'Candidate Reyes');
  await pressControl('Add name');
  await captureScreen('06-names');
  await pressControl('Close');

  await pressControl('News sources');
  await fillField('Add your local paper', 'not an address');
  await pressControl('Add source');
  await waitForText('That isn’t a web address');
  await captureScreen('07-sources');
  await pressControl('Back');

  await setOffline(true);
  await pressControl('Feed', 'tab');
  await pressControl('Search');
  await captureScreen('08-offline');

  await setOffline(false);
  await openTab('Home');
  await pressControl('New post');
  await waitForText('Suggested for you');
  await captureScreen('09-topics');
}
