import { useTranslation } from "react-i18next";
import FindPeopleButton from "../components/discovery/FindPeopleButton";
import Badge from "../components/ui/Badge";
import EmptyState from "../components/ui/EmptyState";
import { MessageCircleIcon } from "../components/ui/icons";
import InboxCard from "../components/ui/InboxCard";
import PagedList from "../components/ui/PagedList";
import Screen from "../components/ui/Screen";
import TabHeader from "../components/ui/TabHeader";
import { usePagedQuery } from "../hooks/useApiQuery";
import { useFormatters } from "../hooks/useFormatters";

const getPartnerId = (conversation) => conversation.partner_id;

export default function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const query = usePagedQuery("conversations");

  function renderConversation({
    partner,
    partner_id,
    preview,
    last_is_mine,
    last_message_at,
    unread_count,
  }) {
    const text = preview ?? t("news.photo");
    return (
      <InboxCard
        person={partner}
        title={formatName(partner)}
        body={last_is_mine ? t("messages.ownPreview", { text }) : text}
        bodyLines={1}
        timestamp={last_message_at}
        isUnread={unread_count > 0}
        indicator={<Badge count={unread_count} />}
        onPress={() => navigation.navigate("Thread", { id: partner_id })}
      />
    );
  }

  const empty = (
    <EmptyState icon={MessageCircleIcon} title={t("messages.empty")} body={t("messages.emptyBody")}>
      <FindPeopleButton />
    </EmptyState>
  );
  return (
    <Screen header={<TabHeader />} isTab>
      <PagedList
        query={query}
        keyExtractor={getPartnerId}
        renderItem={renderConversation}
        empty={empty}
      />
    </Screen>
  );
}
