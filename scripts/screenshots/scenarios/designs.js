export async function captureScreens({
  signIn,
  captureScreen,
  findControl,
  pressControl,
  fillField,
  openTab,
}) {
  await signIn({ role: 'candidate' });
  await pressControl('New design');
  await findControl('Introduction template').waitFor();
  await captureScreen('01-gallery');
  await pressControl('Poster', 'radio');
  await captureScreen('02-gallery-posters');
  await pressControl('Square', 'radio');

  await pressControl('Introduction template');
  await captureScreen('03-editor');
  await pressControl('Edit text: Meet Dana');
  await fillField('Words', 'Hi, I’m Dana');
  await captureScreen('04-words');
  await pressControl('Done');
  await captureScreen('05-text-size');
  await pressControl('Color');
  await pressControl('Main color', 'radio');
  await captureScreen('06-text-color');
  await pressControl('Undo');
  await pressControl('Done');
  await pressControl('Format');
  await captureScreen('07-format');
  await pressControl('Story', 'radio');
  await pressControl('Photo');
  await pressControl('Zoom in');
  await captureScreen('08-story-photo');
  await pressControl('Done');
  await pressControl('Extras');
  await captureScreen('09-extras');
  await pressControl('Done');
  await pressControl('Share or save');
  await captureScreen('10-export');
  await pressControl('Close');

  await pressControl('Brand');
  await captureScreen('11-brand-kit');
  await pressControl('Main color, #1D3461');
  await fillField('Hex code', 'a3162b');
  await captureScreen('12-color-picker');
  await pressControl('Use this color');
  await pressControl('Oswald', 'radio');
  await findControl('Add a logo').scrollIntoViewIfNeeded();
  await captureScreen('13-fonts');

  for (let screenCount = 3; screenCount > 0; screenCount -= 1) await pressControl('Back');
  await openTab('Create');
  await pressControl('Designs', 'tab');
  await captureScreen('14-saved');
}
