import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, size, space } from "../../theme/sizes";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { VideoIcon } from "../ui/icons";
import Row from "../ui/Row";
import MediaButtons from "./MediaButtons";
import MediaFailureNotice from "./MediaFailureNotice";
import SelfView from "./SelfView";

/** The self preview with its controls, preceded on first use by an explanation of the permission. */
export default function MediaPreview({ localMedia }) {
  const { t } = useTranslation();
  const { permissionState, failure, requestAccess } = localMedia;

  if (permissionState === "required") {
    return (
      <EmptyState
        icon={VideoIcon}
        title={t("call.permissionTitle")}
        body={t("call.permissionBody")}
      >
        <Button title={t("call.allow")} onPress={requestAccess} />
      </EmptyState>
    );
  }

  return (
    <>
      <SelfView localMedia={localMedia} style={styles.preview}>
        <Row gap="md" style={styles.controls}>
          <MediaButtons localMedia={localMedia} />
        </Row>
      </SelfView>
      {Boolean(failure) && <MediaFailureNotice failure={failure} onRetry={requestAccess} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: size.panel, borderRadius: radius.sheet },
  controls: { position: "absolute", bottom: space.lg },
});
