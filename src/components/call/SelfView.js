import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { createThemedStyles } from "../../context/ThemeContext";
import { size } from "../../theme/sizes";
import Avatar from "../ui/Avatar";
import VideoView from "./VideoView";

/** The local camera of a useLocalMedia result, or the user's avatar while it is off. */
export default function SelfView({ localMedia, isOverlay, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentUser = useCurrentUser();
  const { stream, status, isMirrored } = localMedia;
  return (
    <View style={[styles.frame, style]}>
      {status.camera ? (
        <VideoView
          stream={stream}
          label={t("call.selfVideo")}
          isLocal
          isMirrored={isMirrored}
          isOverlay={isOverlay}
        />
      ) : (
        <Avatar person={currentUser} diameter={isOverlay ? size.action : size.thumbnail} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.inset,
  },
}));
