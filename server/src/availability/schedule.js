// How a host's schedule gets from the database into `freeSlots`, in one column of any query.
import { LIMITS } from "@twonoons/common";
import sql from "sql-template-tag";

/** A person's busy times as JSON, for `readBusy`. `person` is a value or a column fragment. */
export const busyJson = (person, now) => sql`to_json(array(
  select json_build_array(
    date_part('epoch', start_at) * 1000, date_part('epoch', end_at) * 1000, meeting_id is null
  )
  from busy_times(${person}, ${now})
))`;

export const readBusy = (busy) =>
  busy.map(([start, end, is_pending]) => ({
    start_at: new Date(Math.round(start)),
    end_at: new Date(Math.round(end)),
    is_pending,
  }));

/** The schedule of a profile `p` as JSON, for `readSchedule`. */
export const scheduleJson = (now) => sql`json_build_object(
  'timeZone', p.time_zone, 'breakMinutes', p.break_minutes, 'dailyLimit', p.daily_limit,
  'rules', array(
    select json_build_array(weekday, start_time, end_time, slot_minutes)
    from availability_rules where host_id = p.id
  ),
  'exceptions', array(
    select json_build_array(date, kind, start_time, end_time)
    from availability_exceptions
    where host_id = p.id and date >= ${now}::timestamptz::date - 1
      and date <= ${now}::timestamptz::date + ${LIMITS.proposalDays + 1}::int
  ),
  'busy', ${busyJson(sql`p.id`, now)}
)`;

/** The arguments of `freeSlots`. */
export const readSchedule = (
  { timeZone, breakMinutes, dailyLimit, rules, exceptions, busy },
  now,
) => ({
  timeZone,
  breakMinutes,
  dailyLimit,
  now,
  busy: readBusy(busy),
  rules: rules.map(([weekday, start_time, end_time, slot_minutes]) => ({
    weekday,
    start_time,
    end_time,
    slot_minutes,
  })),
  exceptions: exceptions.map(([date, kind, start_time, end_time]) => ({
    date,
    kind,
    start_time,
    end_time,
  })),
});
