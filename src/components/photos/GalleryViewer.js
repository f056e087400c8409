import { getPhotoUrl } from "../../api/photos";
import ImageViewer from "./ImageViewer";

/** Shows gallery `photos` full screen, starting at `index`. Renders nothing if `index` is null. */
export default function GalleryViewer({ photos, index, onClose }) {
  if (index === null) return null;
  const sources = photos.map((photo) => ({ uri: getPhotoUrl(photo.storage_key) }));
  return <ImageViewer sources={sources} initialIndex={index} onClose={onClose} />;
}
