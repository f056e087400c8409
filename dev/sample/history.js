import { HOUR, REVIEW_TAGS } from "@twonoons/common";
import { findReviewable, insertReview } from "@twonoons/server/reviews/queries.js";

const WORDS = {
  5: [
    "Let me finish each sentence before correcting it. I left with ten things that I now use.",
    "Came with a plan, dropped it when I asked something else, and the hour flew by.",
    "I have watched dozens of videos on this. One call cleared up what they never did.",
    "Kind, funny and very exact. I booked the next one straight away.",
    "I was nervous for the first two minutes, and then forgot to be.",
    "Sent notes in the chat as we went, so I could practise afterwards.",
    "Spotted my bad habit within five minutes and showed me a simple way out of it. We spent the rest of the hour on small exercises, each a little harder than the last, and by the end I could do what I had been failing at since the summer. Worth getting up early for.",
    null,
  ],
  4: [
    "Really useful. A little fast for me at times, but happy to repeat.",
    "Good examples and honest feedback. I would have liked more time to try it myself.",
    "A relaxed hour, and I learned more than I expected.",
    null,
  ],
  3: ["Knows a lot, but we lost time to a noisy room."],
};

/** A meeting that no request led to. `joined` lists who came; it is then over. */
export const addMeeting = (
  { db },
  { host, guest, skill, swapSkill = null, start, joined },
) => db.row`
  with m as (
    insert into meetings (
      host_id, guest_id, skill_id, swap_skill_id, host_teaches, start_at, end_at, status, created_at
    )
    values (
      ${host}, ${guest}, ${skill}, ${swapSkill}, true, ${new Date(start)}, ${new Date(start + HOUR)},
      ${!joined ? "scheduled" : joined.length === 2 ? "completed" : "missed"}, ${new Date(start)}
    )
    returning *
  ),
  seated as (
    insert into participants (
      meeting_id, profile_id, partner_id, start_at, end_at, is_open, both_joined, joined_at,
      attended, counts_for_attendance
    )
    select id, person, partner, start_at, end_at, status = 'scheduled', status = 'completed',
      case when came then start_at end, came, status <> 'scheduled'
    from m, lateral (values (host_id, guest_id), (guest_id, host_id)) pair (person, partner),
      lateral (select person = any (${joined ?? []}) as came) presence
  )
  select id from m`;

export async function addReview(ctx, meetingId, authorId, random) {
  const as = { ...ctx, me: authorId };
  const stars = random.pick([5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 4, 3]);
  const tags = [...new Set([random.pick(REVIEW_TAGS), random.pick(REVIEW_TAGS.slice(0, 3))])];
  const review = { id: meetingId, stars, tags, text: random.pick(WORDS[stars]) };
  await insertReview(as, await findReviewable(as, meetingId), review);
}
