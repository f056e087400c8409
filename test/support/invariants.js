/** Pairs of uncancelled meetings that one person has at the same time. There must be none. */
export const doubleBookings = (db) => db.rows`
  select one.id, other.id as other_id from meetings one join meetings other on one.id < other.id
  where 'cancelled' not in (one.status, other.status)
    and one.start_at < other.end_at and other.start_at < one.end_at
    and array[one.host_id, one.guest_id] && array[other.host_id, other.guest_id]`;
