/**
 * One notification for each of a meeting's two people. The one who made the change (`by`) gets it
 * by mail alone, so that their calendar follows.
 */
export function newsForBoth(kind, meeting, { by, reason } = {}) {
  const { id, host_id, guest_id, start_at } = meeting;
  return [
    [host_id, guest_id],
    [guest_id, host_id],
  ].map(([to, from]) => ({
    kind,
    to,
    from,
    meeting_id: id,
    mail_only: to === by,
    data: { start_at, reason: to === by ? undefined : reason },
  }));
}

export const peopleOf = (meeting) => [meeting.host_id, meeting.guest_id];
