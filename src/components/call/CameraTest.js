import { useTranslation } from "react-i18next";
import { useLocalMedia } from "../../hooks/useLocalMedia";
import { CheckIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import ScrollContent from "../ui/ScrollContent";
import MediaPreview from "./MediaPreview";

export default function CameraTest() {
  const { t } = useTranslation();
  const localMedia = useLocalMedia();
  return (
    <ScrollContent gap="md">
      <MediaPreview localMedia={localMedia} />
      {localMedia.hasCamera && localMedia.hasMicrophone && (
        <Notice tone="teal" icon={CheckIcon} text={t("call.testPassed")} />
      )}
    </ScrollContent>
  );
}
