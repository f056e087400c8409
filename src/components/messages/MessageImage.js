import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getImageHeaders, getPhotoUrl, getThumbnailUrl } from "../../api/photos";
import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size } from "../../theme/sizes";
import ImageViewer from "../photos/ImageViewer";
import Touchable from "../ui/Touchable";

/** The image of `message`: a local file while it is pending, otherwise a private server image. */
export default function MessageImage({ message, onLongPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const {
    data: headers,
    isStale,
    refetch,
  } = useQuery({ queryKey: ["imageHeaders"], queryFn: getImageHeaders });
  const { photo, image_key } = message;

  function getSource(getUrl) {
    if (photo) return { uri: photo.uri };
    return headers && { uri: getUrl(image_key), headers };
  }

  /** The access token in `headers` may have expired since it was validated. */
  async function refreshHeaders() {
    if (isStale) await refetch();
  }

  async function openViewer() {
    await refreshHeaders();
    setIsViewerOpen(true);
  }

  return (
    <>
      <Touchable label={t("messages.openPhoto")} onPress={openViewer} onLongPress={onLongPress}>
        <Image
          source={getSource(getThumbnailUrl)}
          recyclingKey={message.client_id}
          accessibilityLabel=""
          onError={refreshHeaders}
          style={styles.image}
        />
      </Touchable>
      {isViewerOpen && getSource(getPhotoUrl) && (
        <ImageViewer sources={[getSource(getPhotoUrl)]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: {
    width: size.picture,
    height: size.picture,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
}));
