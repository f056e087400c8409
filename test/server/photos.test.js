import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { smallCopyOf } from "@twonoons/common";
import sharp from "sharp";
import { plainPhoto } from "../support/world.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const red = (width = 60, height = 40, background = "red") =>
  sharp({ create: { width, height, channels: 4, background } });
const download = async (url) => sharp(Buffer.from(await (await fetch(url)).arrayBuffer()));
const fileCount = async () => (await readdir(`${world.env.MEDIA_DIR}/gallery`)).length;

const RED_IMAGES = {
  "a progressive JPEG": () => red().jpeg({ progressive: true }),
  "a CMYK JPEG": () => red().flatten().toColourspace("cmyk").jpeg(),
  "a 16-bit PNG": () => red().toColourspace("rgb16").png(),
  "a PNG with a palette": () => red().png({ palette: true }),
};

for (const [kind, make] of Object.entries(RED_IMAGES)) {
  test(`${kind} keeps its colour, whatever its file is called`, async () => {
    const ana = await world.member("Ana");
    const { url } = await ana.uploadPhoto({}, { bytes: await make().toBuffer(), name: "Föto.GIF" });
    const [r, g, b] = await (await download(url)).raw().toBuffer();
    assert.ok(r > 200 && g < 70 && b < 70, `${r} ${g} ${b}`);
  });
}

test("a transparent PNG gets a white ground", async () => {
  const ana = await world.member("Ana");
  const { url } = await ana.uploadPhoto({}, await red(9, 9, "#00000000").png().toBuffer());
  assert.equal((await (await download(url)).raw().toBuffer())[0], 255);
});

test("a large sideways photo is turned, shrunk, copied small and rid of its position", async () => {
  const ana = await world.member("Ana");
  const sideways = red(4000, 2000)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 12/1" } })
    .withMetadata({ orientation: 6 });
  const { url } = await ana.uploadPhoto({}, await sideways.jpeg().toBuffer());
  const { width, height, exif } = await (await download(url)).metadata();
  assert.deepEqual([width, height, exif], [800, 1600, undefined]);
  assert.equal((await (await download(smallCopyOf(url))).metadata()).width, 360);
});

test("what is no usable photo is refused by its cause, and leaves no row and no file", async () => {
  const ana = await world.member("Ana");
  const before = await fileCount();
  const raw = { width: 200, height: 200, channels: 3 };
  const noise = await sharp(randomBytes(120_000), { raw }).jpeg().toBuffer();
  const huge = Buffer.from(noise);
  huge.writeUInt32BE(10_001 * 0x10001, huge.indexOf("ffc0", 0, "hex") + 5);

  const upload = (bytes) => ana.uploadPhoto({}, bytes);
  await refused(upload(await red().webp().toBuffer()), "photo_wrong_type", /JPEG or PNG/);
  await refused(upload(Buffer.from("<svg/>")), "photo_wrong_type");
  await refused(upload(noise.subarray(0, 3000)), "photo_damaged");
  await refused(upload(Buffer.concat([noise], 10 * 2 ** 20 + 1)), "photo_too_large", /10 MB/);
  await refused(upload(huge), "photo_too_many_pixels", /100 megapixels/);
  await refused(upload(undefined), "photo_missing");
  assert.deepEqual([(await ana.me()).photos.length, await fileCount()], [1, before]);
});

test("ten uploads at once leave nine photos, which can be reordered and deleted", async () => {
  const ana = await world.member("Ana");
  await ana.deletePhoto((await ana.me()).photos[0]);
  await world.settled();
  const [before, photo] = [await fileCount(), await plainPhoto()];
  const outcomes = await Promise.allSettled(
    Array.from({ length: 10 }, () => ana.uploadPhoto({}, photo)),
  );
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.code ?? []),
    ["gallery_full"],
  );
  assert.equal(await fileCount(), before + 18);

  const photos = (await ana.me()).photos.toReversed();
  const ids = photos.map(({ id }) => id);
  await refused(ana.orderPhotos({ ids: ids.slice(1) }), "gallery_changed");
  await ana.orderPhotos({ ids });
  await ana.deletePhoto({ id: ids[0] });
  await world.settled();
  const after = await ana.me();
  assert.deepEqual([after.photos, after.cover_key], [photos.slice(1), photos[1].storage_key]);
  assert.equal(await fileCount(), before + 16);
});
