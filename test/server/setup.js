import assert from "node:assert/strict";
import { after, beforeEach } from "node:test";
import { ERROR_STATUS } from "@twonoons/common";
import { START, startWorld } from "../support/world.js";

/** One world for a test file. Each test starts on Wednesday 2 June 2027, at noon in UTC. */
export async function worldForFile(options) {
  const world = await startWorld(options);
  beforeEach(() => world.clock.set(START));
  after(world.stop);
  return world;
}

export const refused = (attempt, code, message) =>
  assert.rejects(attempt, { code, status: ERROR_STATUS[code], ...(message && { message }) });
