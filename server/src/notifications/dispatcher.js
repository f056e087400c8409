import { isWanted, SECOND } from "@twonoons/common";
import { contextOf } from "../context.js";
import { transaction } from "../db/transaction.js";
import { queueJobs } from "../jobs/queue.js";
import { claimUnsent } from "./queries.js";

const BATCH = 200;
const GATHER_TIME = 40;
const CHECK_INTERVAL = 5 * SECOND;

/** Marks notifications as sent only together with emitting them and queueing their mail. */
const sendBatch = (ctx) =>
  transaction(ctx, async (tx) => {
    const claimed = await claimUnsent(tx, BATCH);
    if (claimed.length === 0) return 0;
    const jobs = [];
    for (const { profile_id, mail_only, muted, ...notification } of claimed) {
      const payload = { id: notification.id };
      if (isWanted(notification.kind, "mail", muted)) jobs.push({ task: "mail_news", payload });
      if (mail_only) continue;
      const quiet = !isWanted(notification.kind, "app", muted) || notification.read_at !== null;
      if (!quiet && tx.settings.PUSH_WEBHOOK_URL) jobs.push({ task: "post_push", payload });
      tx.realtime.emit([profile_id], "notification:new", { notification, quiet });
    }
    await queueJobs(tx, jobs);
    await tx.realtime.flush();
    return claimed.length;
  });

/**
 * Sends stored notifications. `wake` follows each commit; the slow check picks up what another
 * process stored but died before sending.
 */
export function createDispatcher(services) {
  let timer;
  let running = Promise.resolve();
  let isWoken = false;
  let isStopped = false;

  async function drain() {
    isWoken = false;
    try {
      while ((await sendBatch(contextOf(services))) === BATCH);
    } catch (err) {
      services.log.warn({ err }, "notifications wait for the next try");
    }
    if (!isWoken) runIn(CHECK_INTERVAL);
  }

  function runIn(delay) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => (running = running.then(drain)), delay);
  }

  runIn(CHECK_INTERVAL);
  return {
    wake() {
      if (!isWoken) runIn(GATHER_TIME);
      isWoken = true;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return running;
    },
  };
}
