import { randomUUID } from "node:crypto";
import { mediaPath, Refusal } from "@twonoons/common";
import { changeOwnProfile } from "../profiles/edit.js";
import { prepareImage } from "./prepareImage.js";
import * as queries from "./queries.js";

const changeGallery = (ctx, change) =>
  changeOwnProfile(ctx, async (tx) => {
    await change(tx);
    await queries.refreshGallery(tx);
  });

/** Files are written before the row, and removed again if the row is refused. */
export async function storePhoto(ctx, purpose, bytes) {
  const id = randomUUID();
  const photo = { id, storage_key: `${purpose}/${id}.jpg` };
  const files = await prepareImage(bytes);
  try {
    await ctx.media.save(photo.storage_key, files);
    if (purpose === "gallery") await changeGallery(ctx, (tx) => queries.insertPhoto(tx, photo));
    else await queries.insertMessageImage(ctx, photo);
  } catch (error) {
    await ctx.media.remove(photo.storage_key);
    throw error;
  }
  return { ...photo, url: ctx.settings.PUBLIC_URL + mediaPath(photo.storage_key) };
}

export const orderPhotos = (ctx, { ids }) =>
  changeGallery(ctx, async (tx) => {
    const stored = await queries.listPhotoIds(tx);
    const isSameSet = stored.length === ids.length && stored.every((id) => ids.includes(id));
    if (!isSameSet) throw new Refusal("gallery_changed");
    await queries.setPositions(tx, ids);
  });

export const deletePhoto = (ctx, { id }) =>
  changeGallery(ctx, async (tx) => {
    if (!(await queries.deletePhoto(tx, id))) throw new Refusal("not_found");
  });
