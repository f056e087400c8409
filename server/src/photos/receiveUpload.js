import { promisify } from "node:util";
import { api, LIMITS, Refusal } from "@twonoons/common";
import multer from "multer";

const limits = { fileSize: LIMITS.photoMegabytes * 2 ** 20, files: 1, fields: 4, fieldSize: 200 };
const readForm = promisify(multer({ limits }).single(api.uploadPhoto.upload));

/** The bytes of the one file in a multipart request. */
export async function receiveUpload({ request, response }) {
  try {
    await readForm(request, response);
  } catch (error) {
    throw new Refusal(error.code === "LIMIT_FILE_SIZE" ? "photo_too_large" : "photo_missing");
  }
  if (!request.file) throw new Refusal("photo_missing");
  return request.file.buffer;
}
