/** Adds `{ task, payload }` jobs. Inside a transaction they run only if it commits. */
export async function queueJobs({ db }, jobs) {
  if (jobs.length === 0) return;
  const specs = jobs.map(({ task, payload }) => ({ identifier: task, payload }));
  await db.run`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`;
}

/** No job takes minutes, so one that has been locked that long belongs to a process that died. */
export const releaseAbandonedJobs = ({ db }) => db.run`
  select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - interval '3 minutes'
  ))`;
