import { LIMITS, Refusal } from "@twonoons/common";
import sharp from "sharp";

const SMALL_EDGE = 360;
// Checked first, so that no decoder for another format ever sees an upload.
const JPEG_OR_PNG = /^(ffd8ff|89504e47)/;

const fitInto = (edge, fit) => ({ width: edge, height: edge, fit, withoutEnlargement: true });

async function convert(bytes) {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > LIMITS.photoMegapixels * 1e6) throw new Refusal("photo_too_many_pixels");

  const full = await sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(fitInto(LIMITS.photoEdge, "inside"))
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
  const small = await sharp(full).resize(fitInto(SMALL_EDGE, "outside")).jpeg().toBuffer();
  return { full, small };
}

/** Decodes an upload, and gives it as two upright sRGB JPEGs with no metadata. */
export async function prepareImage(bytes) {
  if (!JPEG_OR_PNG.test(bytes.toString("hex", 0, 4))) throw new Refusal("photo_wrong_type");
  try {
    return await convert(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("photo_damaged");
  }
}
