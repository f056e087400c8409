import sql from "sql-template-tag";
import { ZipFile } from "yazl";

/** Everything stored about a person, except who reported or blocked them, and secrets. */
const sectionsFor = (me) => ({
  account: sql`select email, password_hash is not null as has_password from accounts where id = ${me}`,
  identities: sql`select provider, issuer, subject from identities where account_id = ${me}`,
  sign_ins: sql`select created_at, expires_at from sessions where account_id = ${me}`,
  push_tokens: sql`select token, platform from push_tokens where profile_id = ${me}`,
  profile: sql`select * from profiles where id = ${me}`,
  photos: sql`select * from photos where profile_id = ${me} order by position`,
  message_images: sql`select * from message_images where profile_id = ${me}`,
  favorites: sql`select target_id, created_at from favorites where owner_id = ${me}`,
  availability_rules: sql`select * from availability_rules where host_id = ${me}`,
  availability_exceptions: sql`select * from availability_exceptions where host_id = ${me}`,
  requests: sql`select * from meet_requests where requester_id = ${me} or host_id = ${me}`,
  meetings: sql`
    select m.*, mine.joined_at, mine.seen_at, mine.attended
    from participants mine join meetings m on m.id = mine.meeting_id where mine.profile_id = ${me}`,
  reviews_written: sql`
    select meeting_id, subject_id, stars, tags, text, reply, is_removed, created_at
    from reviews where author_id = ${me}`,
  reviews_received: sql`
    select meeting_id, author_id, stars, tags, text, reply, is_removed, created_at
    from reviews where subject_id = ${me}`,
  messages: sql`
    select m.* from conversations c join messages m on m.conversation_id = c.id
    where c.user_a = ${me} or c.user_b = ${me} order by m.conversation_id, m.number`,
  notifications: sql`select * from notifications where profile_id = ${me}`,
  blocks: sql`select blocked_id, created_at from blocks where blocker_id = ${me}`,
  reports: sql`
    select target_id, about, reason, details, created_at from reports where reporter_id = ${me}`,
});

/** A stream of a zip archive: data.json, and the person's own images. */
export async function exportData({ db, me, media }) {
  const data = {};
  for (const [name, query] of Object.entries(sectionsFor(me))) data[name] = await db.rows`${query}`;

  const zip = new ZipFile();
  zip.on("error", (error) => zip.outputStream.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), "data.json");
  for (const { storage_key } of [...data.photos, ...data.message_images]) {
    zip.addFile(media.pathOf(storage_key), storage_key, { compress: false });
  }
  zip.end();
  return zip.outputStream;
}
