const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Resolves once React's last commit is on screen: one frame mounts it, and the next draws it. */
export async function waitForNativeViews() {
  await waitForFrame();
  await waitForFrame();
}
