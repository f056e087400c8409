import { LIMITS, Refusal } from "@twonoons/common";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

/** Returns up to `maxCount` picker assets. `source` is "library" or "camera". */
export async function pickPhotos(source, maxCount) {
  if (source === "camera") {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new Refusal("camera_denied");
  }
  const launchPicker =
    source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const { assets } = await launchPicker({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return assets ?? [];
  } catch (cause) {
    throw new Refusal("photo_wrong_type", {}, { cause });
  }
}

/** Converts a picker asset, including HEIC, to an upright JPEG or PNG within LIMITS.photoEdge. */
export async function resizePhoto({ uri, width, height, mimeType }) {
  if (width * height > LIMITS.photoMegapixels * 1e6) throw new Refusal("photo_too_many_pixels");
  try {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LIMITS.photoEdge) {
      context.resize(width > height ? { width: LIMITS.photoEdge } : { height: LIMITS.photoEdge });
    }
    // JPEG has no alpha channel, so transparent PNG pixels would turn black.
    const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    const image = await context.renderAsync();
    const file = await image.saveAsync({ format, compress: 0.9 });
    return { uri: file.uri, type: `image/${format}` };
  } catch (cause) {
    const isSupportedType = ["image/jpeg", "image/png"].includes(mimeType);
    throw new Refusal(isSupportedType ? "photo_damaged" : "photo_wrong_type", {}, { cause });
  }
}
