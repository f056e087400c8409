import { i18n } from "../../locales/i18n";
import { pickPhotos } from "../../services/photos";
import { showMenu } from "../ui/dialogs";
import { CameraIcon, ImagesIcon } from "../ui/icons";

/** Asks for a photo source, then passes up to `maxCount` picker assets to `onPicked`. */
export function choosePhotos(maxCount, onPicked) {
  const pickFrom = async (source) => onPicked(await pickPhotos(source, maxCount));
  return showMenu(i18n.t("photos.add"), [
    { icon: ImagesIcon, title: i18n.t("photos.library"), onPress: () => pickFrom("library") },
    { icon: CameraIcon, title: i18n.t("photos.camera"), onPress: () => pickFrom("camera") },
  ]);
}
