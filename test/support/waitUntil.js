const POLL_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil(getValue, description, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
