import { StyleSheet, View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size } from "../../theme/sizes";
import Icon from "./Icon";
import { UserIcon } from "./icons";
import Photo from "./Photo";
import Text from "./Text";

/** The first photo of `person`, or else their initial or a placeholder icon. */
export default function Avatar({ person, diameter = size.touch, outlined }) {
  const styles = useStyles();
  const frameStyle = [
    styles.frame,
    outlined && styles.outlined,
    { width: diameter, height: diameter },
  ];
  const [initial] = person.display_name ?? "";

  function renderContent() {
    if (person.cover_key)
      return <Photo storageKey={person.cover_key} thumbnail style={StyleSheet.absoluteFill} />;
    if (!initial) return <Icon icon={UserIcon} color="muted" />;
    return (
      <Text
        variant={diameter >= size.touch ? "title" : "small"}
        color="amberText"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    );
  }

  return (
    <View aria-hidden style={frameStyle}>
      {renderContent()}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  outlined: { borderWidth: size.thickBorder, borderColor: colors.white },
}));
