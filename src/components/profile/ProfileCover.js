import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/ThemeContext";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { size } from "../../theme/sizes";
import Avatar from "../ui/Avatar";
import Column from "../ui/Column";
import Photo from "../ui/Photo";
import Touchable from "../ui/Touchable";

/** The first photo of `profile`. Pressing it calls `onOpenPhoto(0)`. */
export default function ProfileCover({ profile, onOpenPhoto }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useBreakpoints();
  const coverStyle = [styles.cover, { height: insets.top + (isShort ? size.picture : size.cover) }];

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
      <Photo storageKey={profile.cover_key} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { backgroundColor: colors.amberTint },
}));
