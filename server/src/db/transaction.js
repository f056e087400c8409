import { queriesOn } from "./queries.js";

/** Runs `work` with a context whose `db` is one transaction, and which has `afterCommit(effect)`. */
export async function transaction(ctx, work) {
  const client = await ctx.pool.connect();
  const effects = [];
  let result;
  let broken;
  try {
    await client.query("begin");
    const afterCommit = (effect) => effects.push(effect);
    result = await work({ ...ctx, db: queriesOn(client), afterCommit });
    await client.query("commit");
  } catch (error) {
    await client.query("rollback").catch((failure) => (broken = failure));
    throw error;
  } finally {
    client.release(broken);
  }
  for (const effect of effects) effect();
  return result;
}
