import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { useFormatters } from "../../hooks/useFormatters";
import { size } from "../../theme/sizes";
import Avatar from "../ui/Avatar";
import Column from "../ui/Column";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";
import VideoView from "./VideoView";

/** The partner's video, covered by their avatar and a status text whenever there is no picture. */
export default function PartnerView({
  partner,
  callState: { phase, remoteStream, partnerStatus },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortName } = useFormatters();
  const { isWide } = useBreakpoints();
  const name = formatShortName(partner);

  function getStatusText() {
    if (phase !== "live") return t(`call.phases.${phase}`, { name });
    if (partnerStatus.paused) return t("call.partnerPaused", { name });
    return partnerStatus.camera ? null : t("call.partnerCameraOff", { name });
  }

  const statusText = getStatusText();
  return (
    <>
      {/* Stays mounted under the cover: in a browser, the same element plays the audio. */}
      {remoteStream && (
        <VideoView
          stream={remoteStream}
          fit={isWide ? "contain" : "cover"}
          label={t("call.partnerVideo", { name })}
        />
      )}
      {statusText !== null && (
        <Column
          gap="lg"
          padding="xl"
          align="center"
          justify="center"
          style={[StyleSheet.absoluteFill, styles.cover]}
        >
          <Avatar person={partner} diameter={size.thumbnail} outlined />
          <Text variant="lead" role="status" center>
            {statusText}
          </Text>
          {phase !== "live" && <Spinner />}
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { backgroundColor: colors.card },
}));
