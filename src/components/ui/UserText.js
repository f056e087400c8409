import { StyleSheet } from "react-native";
import { isRightToLeft } from "../../utils/text";
import Text from "./Text";

/** User-written `text`, aligned by the direction of its script. */
export default function UserText({ text, children = text, ...props }) {
  return (
    <Text style={isRightToLeft(text) && styles.rightToLeft} {...props}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
});
