import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { diffCorrection } from "../../utils/correction";
import Text from "../ui/Text";
import UserText from "../ui/UserText";

const THIN_SPACE = "\u2009";

/** Renders the diff from `original` to `corrected`: removals struck out, additions underlined. */
export default function CorrectionText({ original, corrected }) {
  return (
    <UserText text={corrected}>
      {diffCorrection(original, corrected).map(({ text, added, removed }, index, segments) => {
        if (removed)
          return (
            <Text key={index} color="alert" style={styles.removed}>
              {text}
            </Text>
          );
        if (added)
          return (
            <Fragment key={index}>
              {segments[index - 1]?.removed && THIN_SPACE}
              <Text color="teal" bold style={styles.added}>
                {text}
              </Text>
            </Fragment>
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
