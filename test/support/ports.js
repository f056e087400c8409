import { randomInt } from "node:crypto";
import { freePort } from "@twonoons/dev/server/environment.js";

/** Returns an unused port below the ephemeral range, where no outgoing connection can claim it. */
export const findUnusedPort = () => freePort(randomInt(20_000, 32_000)).catch(findUnusedPort);
