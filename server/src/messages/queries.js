import sql from "sql-template-tag";
import { PAGE_SIZE } from "../http/paging.js";

const MESSAGES_PER_PAGE = 30;
const PREVIEW_LENGTH = 100;

const columns = sql`
  id, client_id, number, sender_id, body, image_key, corrected_text, created_at, read_at`;

const conversationOf = (one, other) => sql`(
  select id from conversations
  where user_a = least(${one}::uuid, ${other}::uuid) and user_b = greatest(${one}::uuid, ${other}::uuid)
)`;

/** Whether the caller and a profile `p` are both adults or both minors. */
const sameAgeGroup = ({ me, now }) => sql`
  is_minor(p.adult_from, ${now}) = (select is_minor(adult_from, ${now}) from profiles where id = ${me})`;

/** All that decides whether the caller may send a message. No row means: not to this person. */
export const findSendSetting = (ctx, { partner_id, image_key, corrects_id }) => ctx.db.row`
  select ${sameAgeGroup(ctx)} as images_allowed,
    ${conversationOf(ctx.me, partner_id)} is null as is_first,
    exists (
      select from message_images
      where storage_key = ${image_key} and profile_id = ${ctx.me} and not is_sent
    ) as has_image,
    (
      select body from messages
      where id = ${corrects_id} and sender_id = p.id and recipient_id = ${ctx.me}
    ) as corrected_text
  from visible_profiles(${ctx.me}, ${ctx.now}) p where p.id = ${partner_id}`;

export const findSent = ({ db, me }, clientId) => db.row`
  select ${columns} from messages where sender_id = ${me} and client_id = ${clientId}`;

/** The conversation's row gives out the numbers, so they follow the order of commits. */
export const insertMessage = ({ db, me, now }, message) => db.row`
  with conversation as (
    insert into conversations (user_a, user_b, started_by, last_message_at)
    select least(sender, partner), greatest(sender, partner), sender, ${now}
    from (values (${me}::uuid, ${message.partner_id}::uuid)) pair (sender, partner)
    on conflict (user_a, user_b) do update
    set message_count = conversations.message_count + 1, last_message_at = excluded.last_message_at
    returning id, message_count
  ),
  image as (update message_images set is_sent = true where storage_key = ${message.image_key}),
  news as (
    insert into notifications (profile_id, actor_id, kind, data, created_at)
    values (
      ${message.partner_id}, ${me}, 'message',
      jsonb_build_object('preview', left(${message.body}, ${PREVIEW_LENGTH})), ${now}
    )
    on conflict (profile_id, actor_id) where kind = 'message' do update
    set id = excluded.id, data = excluded.data, created_at = excluded.created_at,
      is_sent = false, read_at = null
  )
  insert into messages (
    conversation_id, number, sender_id, recipient_id, client_id, body, image_key, corrected_text,
    created_at
  )
  select id, message_count, ${me}, ${message.partner_id}, ${message.client_id}, ${message.body},
    ${message.image_key}, ${message.corrected_text}, ${now}
  from conversation
  returning ${columns}`;

/** Also settles the bell's line for this conversation, unless newer messages are still unread. */
export const markRead = ({ db, me, now }, { partner_id, number }) => db.row`
  with seen as (
    update messages set read_at = ${now}
    where recipient_id = ${me} and conversation_id = ${conversationOf(me, partner_id)}
      and read_at is null and number <= ${number}
    returning number
  ),
  news as (
    update notifications set read_at = ${now}
    where profile_id = ${me} and actor_id = ${partner_id} and kind = 'message' and read_at is null
      and ${number} >= (
        select message_count from conversations where id = ${conversationOf(me, partner_id)}
      )
  )
  select max(number) as number from seen having count(*) > 0`;

export const listMessages = ({ db, me }, { partner_id, before = 2 ** 31 - 1 }) => db.row`
  select coalesce(json_agg(page order by number), '[]') as items from (
    select ${columns} from messages
    where conversation_id = ${conversationOf(me, partner_id)} and number < ${before}
    order by number desc limit ${MESSAGES_PER_PAGE}
  ) page`;

export const listConversations = ({ db, me, now }, [before = "infinity", id = null]) => db.rows`
  select c.partner_id, c.last_message_at, seen.person as partner,
    left(latest.body, ${PREVIEW_LENGTH}) as preview, latest.sender_id = ${me} as last_is_mine,
    (
      select count(*)::int from messages
      where recipient_id = ${me} and conversation_id = c.id and read_at is null
    ) as unread_count
  from (
    select * from (
      select user_b as partner_id, * from conversations where user_a = ${me}
      union all
      select user_a, * from conversations where user_b = ${me}
    ) mine
    where (last_message_at, partner_id) < (${before}, ${id})
    order by last_message_at desc, partner_id desc limit ${PAGE_SIZE + 1}
  ) c
    join messages latest on latest.conversation_id = c.id and latest.number = c.message_count,
    person_seen_by(${me}, c.partner_id, ${now}) seen
  order by c.last_message_at desc, c.partner_id desc`;

export const describeConversation = (ctx, { partner_id }) => ctx.db.row`
  select seen.person as partner,
    exists (
      select from visible_profiles(${ctx.me}, ${ctx.now}) p
      where p.id = ${partner_id} and ${sameAgeGroup(ctx)}
    ) as images_allowed,
    (
      select json_build_object('id', meeting_id, 'start_at', start_at, 'end_at', end_at)
      from participants
      where profile_id = ${ctx.me} and partner_id = ${partner_id} and is_open and end_at > ${ctx.now}
        and start_at > ${ctx.now}::timestamptz - interval '1 hour'
      order by start_at limit 1
    ) as next_meeting
  from person_seen_by(${ctx.me}, ${partner_id}, ${ctx.now}) seen`;
