import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@twonoons/common";
import { run } from "graphile-worker";
import { contextOf } from "../context.js";
import { mailNews, postPush } from "../notifications/deliver.js";
import { deleteAccount } from "../privacy/deletion.js";
import { mailReport } from "../safety/reports.js";
import { cancelSuspendedBookings } from "../safety/suspension.js";
import { sweep } from "./sweep.js";
import { workerLog } from "./workerLog.js";

const TASKS = {
  sweep,
  mail_news: mailNews,
  mail_report: mailReport,
  post_push: postPush,
  remove_image: (ctx, { key }) => ctx.media.remove(key),
  cancel_bookings: (ctx, { profile_id }) => cancelSuspendedBookings(ctx, profile_id),
  delete_account: (ctx, { profile_id }) => deleteAccount({ ...ctx, me: profile_id }),
};

const RESTART_DELAY = SECOND;

async function startRunner(services) {
  const withContext = ([name, task]) => [name, (payload) => task(contextOf(services), payload)];
  const runner = await run({
    pgPool: services.pool,
    taskList: Object.fromEntries(Object.entries(TASKS).map(withContext)),
    crontab: "* * * * * sweep ?max=1&priority=-1",
    concurrency: 4,
    noHandleSignals: true,
    logger: workerLog(services.log),
  });
  runner.events.on("job:error", ({ job, error }) => {
    const { task_identifier: task, attempts } = job;
    services.log.warn({ err: error, task, attempts }, "a job failed");
  });
  return runner;
}

/** Starts the job runner, and restarts it whenever a database error stops it. */
export async function startWorker(services) {
  let runner = await startRunner(services);
  let isStopping = false;
  let requestStop;
  const stopRequest = new Promise((resolve) => {
    requestStop = resolve;
  });

  async function superviseRunner() {
    while (!isStopping) {
      try {
        runner ??= await startRunner(services);
        await Promise.race([runner.promise, stopRequest]);
        if (isStopping) return await runner.stop();
        services.log.warn("the job runner stopped and will be restarted");
      } catch (err) {
        services.log.warn({ err }, "the job runner failed");
      }
      runner = null;
      await sleep(RESTART_DELAY);
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      isStopping = true;
      requestStop();
      return supervision;
    },
  };
}
