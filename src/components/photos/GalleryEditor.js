import { LIMITS } from "@twonoons/common";
import { lazy, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { sendMutation } from "../../api/mutations";
import { queryClient } from "../../api/queryClient";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useGalleryUploads } from "../../hooks/useGalleryUploads";
import { showErrorToast } from "../../store/toasts";
import { moveItem } from "../../utils/arrays";
import AddButton from "../ui/AddButton";
import Column from "../ui/Column";
import { askConfirmation, showMenu } from "../ui/dialogs";
import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ExpandIcon,
  ImagePlusIcon,
  StarIcon,
  TrashIcon,
} from "../ui/icons";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";
import { choosePhotos } from "./choosePhotos";
import GalleryViewer from "./GalleryViewer";
import UploadRow from "./UploadRow";

// The drag-and-drop library is large, so the web build loads it on first use.
const LazyPhotoGrid = lazy(() => import("./PhotoGrid"));

export default function GalleryEditor() {
  const { t } = useTranslation();
  const { photos } = useCurrentUser();
  const { uploads, addUploads, retryUpload, removeUpload } = useGalleryUploads();
  const [viewerIndex, setViewerIndex] = useState(null);
  const remainingCount = LIMITS.photos - photos.length - uploads.length;

  function reorderPhotos(orderedPhotos) {
    // sendMutation refetches the profile, which reverts this optimistic update on failure.
    queryClient.setQueryData(["me", {}], (profile) => ({ ...profile, photos: orderedPhotos }));
    sendMutation("orderPhotos", { ids: orderedPhotos.map(({ id }) => id) }).catch(showErrorToast);
  }

  const confirmDeletion = ({ id }) =>
    askConfirmation({
      title: t("photos.deleteTitle"),
      body: photos.length === 1 ? t("photos.deleteLastBody") : t("photos.deleteBody"),
      confirmLabel: t("photos.delete"),
      onConfirm: () => sendMutation("deletePhoto", { id }),
    });

  function openPhotoMenu(index) {
    const movePhoto = (toIndex) => reorderPhotos(moveItem(photos, index, toIndex));
    showMenu(t("photos.position", { number: index + 1, total: photos.length }), [
      { icon: ExpandIcon, title: t("photos.view"), onPress: () => setViewerIndex(index) },
      index > 0 && { icon: StarIcon, title: t("photos.makeCover"), onPress: () => movePhoto(0) },
      index > 0 && {
        icon: ArrowLeftIcon,
        title: t("photos.moveEarlier"),
        onPress: () => movePhoto(index - 1),
      },
      index < photos.length - 1 && {
        icon: ArrowRightIcon,
        title: t("photos.moveLater"),
        onPress: () => movePhoto(index + 1),
      },
      {
        icon: TrashIcon,
        tone: "alert",
        title: t("photos.delete"),
        onPress: () => confirmDeletion(photos[index]),
      },
    ]);
  }

  return (
    <Column gap="md">
      {photos.length > 0 && (
        <Suspense fallback={<Spinner />}>
          <LazyPhotoGrid photos={photos} onReorder={reorderPhotos} onOpenMenu={openPhotoMenu} />
        </Suspense>
      )}
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onRemove={() => removeUpload(upload.id)}
        />
      ))}
      {remainingCount > 0 && (
        <AddButton
          title={t("photos.add")}
          icon={ImagePlusIcon}
          large={photos.length === 0}
          onPress={() => choosePhotos(remainingCount, addUploads)}
        />
      )}
      {photos.length > 0 && (
        <Text variant="small" color="muted" center>
          {t("photos.hint", { number: photos.length, limit: LIMITS.photos })}
        </Text>
      )}
      <GalleryViewer photos={photos} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </Column>
  );
}
