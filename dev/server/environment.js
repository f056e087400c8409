import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import { fileURLToPath } from "node:url";

export const inProject = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

if (existsSync(inProject(".env"))) process.loadEnvFile(inProject(".env"));

/** Something about this machine that its owner has to put right. The message says what. */
export class SetupFault extends Error {}

/** Checks that a port is free and returns it. Port 0 finds a free one. */
export async function freePort(port = 0, setting = "PORT") {
  const probe = createServer();
  try {
    await once(probe.listen(port), "listening");
  } catch (cause) {
    const advice = `Port ${port} is taken. Stop what uses it, or set ${setting} in .env.`;
    throw new SetupFault(advice, { cause });
  }
  const found = probe.address().port;
  await once(probe.close(), "close");
  return found;
}
