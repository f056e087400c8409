import { Refusal } from "@twonoons/common";
import { deletePhoto, orderPhotos, storePhoto } from "./gallery.js";
import { findOwnThreadImage } from "./queries.js";
import { receiveUpload } from "./receiveUpload.js";

// A name never gets other content. "private" keeps a deleted photo out of shared caches.
const sendImage = ({ media }, response, key) =>
  response
    .set("Cache-Control", "private, max-age=31536000, immutable")
    .sendFile(key, { root: media.root });

export const routes = {
  async uploadPhoto(ctx, { purpose }, http) {
    await ctx.limit("uploads", ctx.me);
    return storePhoto(ctx, purpose, await receiveUpload(http));
  },
  orderPhotos,
  deletePhoto,
  galleryImage: (ctx, { name }, { response }) => sendImage(ctx, response, `gallery/${name}`),
  async messageImage(ctx, { name }, { response }) {
    const key = `messages/${name}`;
    if (!(await findOwnThreadImage(ctx, key.replace(".small", "")))) throw new Refusal("not_found");
    sendImage(ctx, response, key);
  },
};
