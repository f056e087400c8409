import { insertNotifications } from "./queries.js";

/**
 * Stores notifications in the transaction that causes them; they are sent once it commits.
 * Each is `{ kind, to, from, meeting_id?, data?, mail_only? }`.
 */
export async function notify(tx, news) {
  if (news.length === 0) return;
  await insertNotifications(tx, news);
  tx.afterCommit(tx.dispatcher.wake);
}

/** Tells these people's open apps that their requests or meetings have changed. */
export function announceChange(tx, people, meeting_id) {
  tx.afterCommit(() =>
    tx.realtime.emit(people, "meeting:update", meeting_id ? { meeting_id } : {}),
  );
}
