const IMPORT_FILE = [
  'First name,Last name,E-mail,Cell,Precinct',
  'Aisha,Okafor,aisha.okafor@example.org,,12',
  'Rosa,Delgado,rosa.delgado@example.org,(312) 555-0110,12',
  'Theo,Brandt,theo.brandt@example,,14',
  'Mina,Park,mina.park@example.org,312-555-0112,9',
].join('\n');

export async function captureScreens({
  page,
  signIn,
  captureScreen,
  pressControl,
  waitForText,
  openTab,
}) {
  await signIn({ role: 'both' });
  await openTab('Reach');
  await waitForText('Aisha Okafor');
  await captureScreen('01-contacts');
  await pressControl('Select');
  await pressControl(/^Aisha Okafor/, 'checkbox');
  await captureScreen('02-selection');
  await pressControl('Actions');
  await pressControl('Record consent');
  await captureScreen('02-selection-consent');
  await pressControl('Close');
  await pressControl('Cancel');
  await pressControl(/^Aisha Okafor/);
  await captureScreen('03-contact');
  await pressControl('Back');

  await pressControl('Add contacts');
  await pressControl(/^Import a file/);
  await captureScreen('04-import');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl('Choose a file'),
  ]);
  await fileChooser.setFiles({
    name: 'Town hall sign-ups.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(IMPORT_FILE),
  });
  await waitForText('What will happen');
  await captureScreen('05-import-preview');
  await pressControl('Show 1 unused column');
  await captureScreen('06-import-columns');
  await pressControl('Import 3 contacts');
  await waitForText('2 contacts added');
  await captureScreen('06-import-done');
  await pressControl('See contacts');

  await openTab('Lists');
  await waitForText('Town hall sign-ups');
  await captureScreen('07-lists');
  await pressControl(/^Town hall sign-ups/);
  await captureScreen('08-list');
}
