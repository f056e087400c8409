import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import { useThread } from "../../hooks/useThread";
import { useIsPartnerTyping } from "../../hooks/useTyping";
import { space } from "../../theme/sizes";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import { CircleOffIcon, MessageCircleIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import QueryView from "../ui/QueryView";
import ScrollContent from "../ui/ScrollContent";
import Text from "../ui/Text";
import Composer from "./Composer";
import MessageList from "./MessageList";

/** The message list and composer for `partnerId`, shared by the thread screen and the call. */
export default function Thread({ partnerId, isVisible = true }) {
  const { t } = useTranslation();
  const { formatShortName } = useFormatters();

  const thread = useThread(partnerId, isVisible);
  const isPartnerTyping = useIsPartnerTyping(partnerId);
  const conversation = useApiQuery("conversation", { partner_id: partnerId }).data;
  const canReply = !conversation || conversation.partner.status === "member";

  return (
    <Column grow>
      {thread.rows.length > 0 ? (
        <MessageList thread={thread} canReply={canReply} />
      ) : (
        <ScrollContent>
          <QueryView query={thread.query}>
            {() => (
              <EmptyState
                icon={MessageCircleIcon}
                title={t("messages.emptyThread")}
                body={t("messages.emptyThreadBody")}
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
      {isPartnerTyping && conversation && (
        <Text variant="small" color="muted" role="status" style={styles.typing}>
          {t("messages.typing", { name: formatShortName(conversation.partner) })}
        </Text>
      )}
      {canReply ? (
        <Composer partnerId={partnerId} allowsImages={Boolean(conversation?.images_allowed)} />
      ) : (
        <Column padding="lg">
          <Notice tone="neutral" icon={CircleOffIcon} text={t("errors.not_available")} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  typing: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
