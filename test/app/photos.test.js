import { ImageManipulator } from "expo-image-manipulator";
import { resizePhoto } from "../../src/services/photos";

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const HEIC_ASSET = { uri: "file:///photo.heic", width: 3024, height: 4032, mimeType: "image/heic" };
const context = {
  resize: jest.fn(),
  renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///resized" }) }),
};

beforeEach(() => {
  context.resize.mockClear();
  ImageManipulator.manipulate.mockReturnValue(context);
});

test("a HEIC photo is converted to JPEG", async () => {
  expect(await resizePhoto(HEIC_ASSET)).toEqual({ uri: "file:///resized", type: "image/jpeg" });
});

test("the longer edge is limited to 1600 pixels", async () => {
  await resizePhoto(HEIC_ASSET);

  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

test("a small photo is not enlarged", async () => {
  await resizePhoto({ ...HEIC_ASSET, width: 800, height: 600 });

  expect(context.resize).not.toHaveBeenCalled();
});

test("a photo over 100 megapixels is rejected", async () => {
  await expect(resizePhoto({ ...HEIC_ASSET, width: 12_000, height: 9000 })).rejects.toMatchObject({
    code: "photo_too_many_pixels",
  });
});
