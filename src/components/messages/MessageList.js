import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../theme/sizes";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import { ArrowDownIcon } from "../ui/icons";
import Spinner from "../ui/Spinner";
import MessageRow from "./MessageRow";

// The list follows new messages while it is within this fraction of its height from the end.
const END_THRESHOLD = 0.25;
const SCROLL_POSITION_CONFIG = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

const getRowKey = ({ message }) => `${message.sender_id}:${message.client_id}`;
const getRowType = ({ message }) => (message.body ? "text" : "image");

/** The non-empty `rows` of a useThread result, with older pages loaded at the top. */
export default function MessageList({ thread: { rows, olderPage, hasOlderMessages }, canReply }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  // The key of the last row when the user scrolled away from the end, or null while at the end.
  const [lastSeenKey, setLastSeenKey] = useState(null);
  const lastKey = getRowKey(rows.at(-1));
  const isLastOwn = rows.at(-1).isOwn;
  const hasNewMessages = lastSeenKey !== null && lastSeenKey !== lastKey && !isLastOwn;
  const renderRow = useCallback(
    ({ item }) => <MessageRow {...item} canReply={canReply} />,
    [canReply],
  );

  const scrollToOwnMessage = useEffectEvent(() => {
    if (isLastOwn && lastSeenKey !== null) listRef.current.scrollToEnd();
  });
  useEffect(() => scrollToOwnMessage(), [lastKey]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isAtEnd = distanceFromEnd <= layoutMeasurement.height * END_THRESHOLD;
    setLastSeenKey((key) => (isAtEnd ? null : (key ?? lastKey)));
  }

  const header = hasOlderMessages ? (
    <Column justify="center" style={styles.header}>
      {olderPage.isError ? (
        <Button title={t("messages.loadOlder")} variant="link" compact onPress={olderPage.mutate} />
      ) : (
        <Spinner />
      )}
    </Column>
  ) : null;

  return (
    <Column grow>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_POSITION_CONFIG}
        onScroll={handleScroll}
        onStartReached={hasOlderMessages ? () => olderPage.mutate() : undefined}
        onStartReachedThreshold={1}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
      />
      {hasNewMessages && (
        <View style={styles.newMessages}>
          <Chip
            icon={ArrowDownIcon}
            tone="amber"
            label={t("messages.new")}
            onPress={() => listRef.current.scrollToEnd()}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { height: size.touch },
  newMessages: { position: "absolute", bottom: space.sm, alignSelf: "center" },
});
