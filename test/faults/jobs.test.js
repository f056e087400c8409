import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, MINUTE } from "@twonoons/common";
import { propose } from "../support/stories.js";
import { waitUntil } from "../support/waitUntil.js";
import { startCluster } from "./cluster.js";

const cluster = await startCluster(2);
const {
  ctx,
  inbox,
  servers,
  users: [guest, host],
} = cluster;
after(cluster.stopCluster);

/** Makes the connection that records the next job failure terminate itself. */
const terminateNextFailureUpdate = () =>
  ctx.pool.query(`
    create sequence failure_count;
    create function terminate_once() returns trigger language plpgsql as $$
    begin
      if nextval('failure_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return new;
    end $$;
    create trigger terminate_once before update of last_error on graphile_worker._private_jobs
    for each row execute function terminate_once()`);

test("a mail is retried after the connection that recorded its failure was lost", async () => {
  await servers[1].stopProcess();
  host.url = servers[0].url;
  await terminateNextFailureUpdate();
  await cluster.stopMail();
  await propose(guest, host, Date.now() + DAY);
  await waitUntil(() => ctx.db.row`select from failure_count where is_called`);

  await cluster.resumeMail();
  await cluster.ageJobLocks();

  const mail = await waitUntil(() => inbox[0], 3 * MINUTE);
  assert.equal(mail.subject, "User 0 wants to meet");
});
