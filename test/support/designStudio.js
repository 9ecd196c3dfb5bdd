// Steps in the design studio that the browser tests and the benchmark share.

import { readFile } from 'node:fs/promises';

export async function selectFormat({ pressControl }, formatName) {
  await pressControl('Format');
  await pressControl(formatName, 'radio');
}

/** Presses "Share image" in the open export sheet, and resolves to the shared file's bytes. */
export async function shareImage({ page, pressControl }) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl('Share image'),
  ]);
  return readFile(await download.path());
}

/** Presses the centre of `locator` and moves by `x` and `y`, without releasing. */
export async function startDrag(page, locator, { x, y, stepCount = 20 }) {
  // hover() waits until the element has stopped moving, as it does when a panel resizes the canvas.
  await locator.hover();
  const box = await locator.boundingBox();
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(startX + x, startY + y, { steps: stepCount });
}

/** Resolves to the number of React commits during `runAction`, from React's DevTools hook. */
export async function countReactCommits(page, runAction) {
  await page.evaluate(() => {
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__.onCommitFiberRoot = () =>
      (globalThis.commitCount += 1);
  });
  await runAction();
  return page.evaluate(() => globalThis.commitCount);
}
