export const insertPhoto = ({ db, me, now }, { id, storage_key }) => db.run`
  insert into photos (id, profile_id, storage_key, position, created_at)
  select ${id}, ${me}, ${storage_key}, count(*), ${now} from photos where profile_id = ${me}`;

export const deletePhoto = ({ db, me }, id) => db.row`
  delete from photos where id = ${id} and profile_id = ${me} returning id`;

export const listPhotoIds = async ({ db, me }) =>
  (await db.rows`select id from photos where profile_id = ${me}`).map(({ id }) => id);

export const setPositions = ({ db, me }, ids) => db.run`
  update photos set position = array_position(${ids}, id) - 1 where profile_id = ${me}`;

export const refreshGallery = ({ db, me }) => db.run`select refresh_gallery(${me})`;

export const insertMessageImage = ({ db, me, now }, { storage_key }) => db.run`
  insert into message_images (storage_key, profile_id, created_at)
  values (${storage_key}, ${me}, ${now})`;

export const findOwnThreadImage = ({ db, me }, key) => db.row`
  select from message_images
  where storage_key = ${key} and (
    profile_id = ${me}
    or exists (select from messages where image_key = ${key} and recipient_id = ${me})
  )`;

export const deleteUnsentImages = ({ db, now }) => db.run`
  delete from message_images
  where not is_sent and created_at < ${now}::timestamptz - interval '7 days'`;
