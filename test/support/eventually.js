import { setTimeout as sleep } from "node:timers/promises";

/** Waits until `look` gives something truthy, and returns that. */
export async function eventually(look, patience = 10_000) {
  const deadline = Date.now() + patience;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (Date.now() > deadline) throw new Error(`Never came true: ${look}`);
    await sleep(20);
  }
}
