import * as z from "zod";
import { field } from "../fields.js";
import { LIMITS } from "../limits.js";
import { endpoint } from "./endpoint.js";
import { id } from "./shapes.js";

const image = {
  input: { name: z.string().regex(/^[0-9a-f-]{36}(\.small)?\.jpg$/) },
  file: "image/jpeg",
};

export const photos = {
  uploadPhoto: endpoint("POST /photos", "Upload a JPEG or PNG for the gallery or a message", {
    access: "account",
    upload: "photo",
    input: { purpose: z.enum(["gallery", "messages"]).default("gallery") },
    output: z.object({ id, storage_key: z.string(), url: z.string() }),
  }),
  orderPhotos: endpoint("PUT /photos/order", "Reorder the gallery", {
    access: "account",
    input: { ids: field.set(field.id, 1, LIMITS.photos) },
  }),
  deletePhoto: endpoint("DELETE /photos/:id", "Delete a gallery photo", {
    access: "account",
    input: { id: field.id },
  }),
  galleryImage: endpoint("GET /media/gallery/:name", "A gallery photo, by its unguessable name", {
    access: "public",
    ...image,
  }),
  messageImage: endpoint("GET /media/messages/:name", "An image from one's own thread", image),
};
