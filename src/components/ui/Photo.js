import { Image } from "expo-image";
import { getPhotoUrl, getThumbnailUrl } from "../../api/photos";

/** A gallery image. It is decorative unless it has a `label`. */
export default function Photo({ storageKey, thumbnail, label = "", ...props }) {
  const uri = thumbnail ? getThumbnailUrl(storageKey) : getPhotoUrl(storageKey);
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      draggable={false}
      {...props}
    />
  );
}
