import { useTranslation } from "react-i18next";
import IconButton from "../ui/IconButton";
import { MicIcon, MicOffIcon, SwitchCameraIcon, VideoIcon, VideoOffIcon } from "../ui/icons";

/** The microphone, camera and flip buttons for a useLocalMedia result. */
export default function MediaButtons({ localMedia, large = true }) {
  const { t } = useTranslation();
  const { status, hasMicrophone, hasCamera } = localMedia;
  return (
    <>
      <IconButton
        icon={status.microphone ? MicIcon : MicOffIcon}
        variant={status.microphone ? "overlay" : "white"}
        large={large}
        label={status.microphone ? t("call.mute") : t("call.unmute")}
        disabled={!hasMicrophone}
        onPress={localMedia.toggleMicrophone}
      />
      <IconButton
        icon={status.camera ? VideoIcon : VideoOffIcon}
        variant={status.camera ? "overlay" : "white"}
        large={large}
        label={status.camera ? t("call.cameraOff") : t("call.cameraOn")}
        disabled={!hasCamera}
        onPress={localMedia.toggleCamera}
      />
      <IconButton
        icon={SwitchCameraIcon}
        variant="overlay"
        large={large}
        label={t("call.flip")}
        disabled={!status.camera}
        onPress={localMedia.flipCamera}
      />
    </>
  );
}
