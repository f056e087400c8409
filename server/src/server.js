import { once } from "node:events";
import { createServer } from "node:http";
import { SECOND } from "@twonoons/common";
import { createApp } from "./app.js";
import { events } from "./areas.js";
import { createKeys } from "./auth/keys.js";
import { createProviders } from "./auth/providers.js";
import { createSessionGuard } from "./auth/sessionGuard.js";
import { queriesOn } from "./db/queries.js";
import { createRateLimits } from "./http/rateLimits.js";
import { startWorker } from "./jobs/worker.js";
import { createDispatcher } from "./notifications/dispatcher.js";
import { createRealtime } from "./realtime/realtime.js";

const DRAIN_TIME = 10 * SECOND;

/** Starts HTTP, sockets and jobs on the parts that an entry hands in, on a migrated database. */
export async function startServer({ settings, log, pool, clock, mailer, media, ice, webRoot }) {
  const services = { settings, log, pool, clock, mailer, media, ice, db: queriesOn(pool) };
  services.keys = await createKeys(settings.APP_SECRET);
  services.providers = createProviders(settings);
  services.limit = createRateLimits(services);
  services.guard = createSessionGuard(services);

  const http = createServer(createApp(services, webRoot));
  await once(http.listen(settings.PORT, settings.HOST), "listening");
  services.realtime = createRealtime(services, http, events);
  services.dispatcher = createDispatcher(services);
  const worker = await startWorker(services);
  await services.realtime.listening;

  async function stop() {
    const cutOff = setTimeout(() => http.closeAllConnections(), DRAIN_TIME);
    await worker.stop();
    await services.dispatcher.stop();
    await services.realtime.close();
    clearTimeout(cutOff);
  }

  return { port: http.address().port, services, stop };
}
