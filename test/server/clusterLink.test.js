import assert from "node:assert/strict";
import { test } from "node:test";
import { createClusterLink } from "@twonoons/server/realtime/clusterLink.js";
import { worldForFile } from "./setup.js";

const world = await worldForFile();

test("an error on a released listener connection does not release it again", async (t) => {
  const link = createClusterLink(world.ctx, { onListening() {}, onLost() {} });
  t.after(link.close);
  const client = await link.pool.connect();

  client.release();

  assert.doesNotThrow(() => client.emit("error", new Error("Connection terminated")));
});
