import { DAY, HOUR, MINUTE, Refusal, SECOND } from "@twonoons/common";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

const SHARED_RATES = {
  signInsFromClient: [200, 15 * MINUTE],
  passwordsFromClient: [15, 15 * MINUTE],
  passwordsForAddress: [100, HOUR],
  codesFromClient: [60, HOUR],
  codesForAddress: [12, DAY],
  uploads: [120, HOUR],
  requests: [60, HOUR],
  messages: [120, MINUTE],
  conversations: [40, DAY],
  skills: [20, DAY],
  reports: [30, DAY],
  exports: [5, HOUR],
};

/** Gives `limit(rate, subject)`, which counts one use and refuses once the rate is passed. */
export function createRateLimits({ pool, keys, settings }) {
  const allowance = ([count, period]) => ({
    points: Math.ceil(count * settings.RATE_LIMIT_FACTOR),
    duration: period / SECOND,
  });

  // A socket lives in one process, so its count can too.
  const limiters = { socketEvents: new RateLimiterMemory(allowance([400, 10 * SECOND])) };
  for (const [name, rate] of Object.entries(SHARED_RATES)) {
    limiters[name] = new RateLimiterPostgres({
      ...allowance(rate),
      keyPrefix: name,
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return async function limit(rate, subject) {
    try {
      await limiters[rate].consume(keys.hash("rate", subject));
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / SECOND));
      throw new Refusal("rate_limited", { seconds, minutes: Math.ceil(seconds / 60) });
    }
  };
}
