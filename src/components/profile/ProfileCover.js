import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/ThemeContext";
import { size } from "../../theme/sizes";
import Avatar from "../ui/Avatar";
import Column from "../ui/Column";
import Photo from "../ui/Photo";
import Touchable from "../ui/Touchable";

// A portrait's face is usually above its center.
const FACE_POSITION = { top: "45%", left: "50%" };
const HEIGHT_TO_WIDTH_RATIO = 0.85;

/** The first photo of `profile`. Pressing it calls `onOpenPhoto(0)`. */
export default function ProfileCover({ profile, onOpenPhoto }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const coverStyle = [
    styles.cover,
    { height: insets.top + Math.min(width, size.dialog) * HEIGHT_TO_WIDTH_RATIO },
  ];

  if (!profile.cover_key) {
    return (
      <Column align="center" justify="center" style={coverStyle}>
        <Avatar person={profile} diameter={size.thumbnail} outlined />
      </Column>
    );
  }
  return (
    <Touchable
      label={t("photos.position", { number: 1, total: profile.photos.length })}
      onPress={() => onOpenPhoto(0)}
      style={coverStyle}
    >
      <Photo
        storageKey={profile.cover_key}
        contentPosition={FACE_POSITION}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { backgroundColor: colors.amberTint },
}));
