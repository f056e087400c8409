import assert from "node:assert/strict";
import { test } from "node:test";
import { propose } from "../support/stories.js";
import { waitUntil } from "../support/waitUntil.js";
import { worldForFile } from "./setup.js";

const world = await worldForFile();

/** Makes the connection that completes the next mail job terminate itself. */
const terminateNextCompletion = () =>
  world.ctx.pool.query(`
    create sequence completion_count;
    create function terminate_once() returns trigger language plpgsql as $$
    begin
      if nextval('completion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger terminate_once before delete on graphile_worker._private_jobs
    for each row when (old.payload ->> 'id' is not null) execute function terminate_once()`);

test("jobs keep running after a connection is lost while a result is recorded", async () => {
  const [ana, ben] = [await world.member("Ana"), await world.member("Ben")];
  await terminateNextCompletion();
  await propose(ana, ben, "2027-06-05T10:00Z");
  await waitUntil(() => world.db.row`select from completion_count where is_called`);

  await propose(ben, ana, "2027-06-06T10:00Z");

  assert.equal((await world.takeMail(ana.email)).subject, "Ben wants to meet");
});
