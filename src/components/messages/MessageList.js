import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "../../theme/sizes";
import Button from "../ui/Button";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import { MessageCircleIcon } from "../ui/icons";
import QueryView from "../ui/QueryView";
import ScrollContent from "../ui/ScrollContent";
import Spinner from "../ui/Spinner";
import MessageRow from "./MessageRow";

const SCROLL_POSITION_CONFIG = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
};

const getRowKey = ({ message }) => `${message.sender_id}:${message.client_id}`;
const getRowType = ({ message }) => (message.body ? "text" : "image");

/** The messages of a useThread result, with older pages loaded at the top. */
export default function MessageList({ ref, thread, canReply }) {
  const { t } = useTranslation();
  const { query, rows, olderPage, hasOlderMessages } = thread;
  const renderRow = useCallback(
    ({ item }) => <MessageRow {...item} canReply={canReply} />,
    [canReply],
  );

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={MessageCircleIcon}
              title={t("messages.emptyThread")}
              body={t("messages.emptyThreadBody")}
            />
          )}
        </QueryView>
      </ScrollContent>
    );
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
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={SCROLL_POSITION_CONFIG}
      onStartReached={hasOlderMessages ? () => olderPage.mutate() : undefined}
      onStartReachedThreshold={1}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { height: size.touch },
});
