import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../theme/sizes";
import Text from "./Text";
import Touchable from "./Touchable";
import UserText from "./UserText";

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 220;

/** User-written `text` that is truncated behind a "Read more" button if it is long. */
export default function CollapsibleText({ text }) {
  const { t } = useTranslation();
  // Stores the text rather than a flag, because a recycled list row keeps its state.
  const [expandedText, setExpandedText] = useState(null);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split("\n").length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && expandedText !== text;

  return (
    <View>
      <UserText text={text} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined} />
      {isLong && (
        <Touchable
          aria-expanded={!isCollapsed}
          onPress={() => setExpandedText(isCollapsed ? text : null)}
          style={styles.toggle}
        >
          <Text variant="small" color="amberText" bold>
            {isCollapsed ? t("common.readMore") : t("common.readLess")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: size.touch, justifyContent: "center", marginBottom: -space.md },
});
