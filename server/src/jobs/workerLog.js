import { Logger } from "graphile-worker";

/** The queue's own words are detail, and may quote an address. Failed jobs are logged apart. */
export const workerLog = (log) =>
  new Logger(() => (level, message) => {
    if (level === "error") log.debug({ err: { message } }, "job queue");
  });
