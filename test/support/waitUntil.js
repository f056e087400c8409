import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL = 20;

/** Polls `condition` and returns its first truthy result. `timeout` is in milliseconds. */
export async function waitUntil(condition, timeout = 10_000) {
  const deadline = Date.now() + timeout;
  for (;;) {
    const result = await condition();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeout} ms: ${condition}`);
    await sleep(POLL_INTERVAL);
  }
}
