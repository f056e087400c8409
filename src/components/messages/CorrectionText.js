import { StyleSheet } from "react-native";
import { diffCorrection } from "../../utils/correction";
import Text from "../ui/Text";
import UserText from "../ui/UserText";

/** Renders the diff from `original` to `corrected`: removals struck out, additions underlined. */
export default function CorrectionText({ original, corrected }) {
  return (
    <UserText text={corrected}>
      {diffCorrection(original, corrected).map(({ text, added, removed }, index) => {
        if (removed)
          return (
            <Text key={index} color="alert" style={styles.removed}>
              {text}
            </Text>
          );
        if (added)
          return (
            <Text key={index} color="teal" bold style={styles.added}>
              {text}
            </Text>
          );
        return text;
      })}
    </UserText>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: "line-through" },
  added: { textDecorationLine: "underline" },
});
