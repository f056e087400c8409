import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { realtime } from "../api/socket";
import { fetchLatestMessages, fetchOlderMessages, getThreadKey } from "../api/threads";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useActiveThread } from "../store/activeThread";
import { useOutbox } from "../store/outbox";
import { buildThreadRows } from "../utils/threadRows";
import { useGuardedMutation } from "./useApiMutation";
import { useIsForeground } from "./useIsForeground";

/** Loads the thread with `partnerId`. While `isVisible`, marks incoming messages as read. */
export function useThread(partnerId, isVisible) {
  const currentUserId = useCurrentUser().id;
  const isActive = useIsForeground() && isVisible;
  const query = useQuery({
    queryKey: getThreadKey(partnerId),
    queryFn: () => fetchLatestMessages(partnerId),
    refetchOnMount: "always",
    structuralSharing: false,
  });
  const olderPage = useGuardedMutation(() => fetchOlderMessages(partnerId), { inlineError: true });
  const outboxItems = useOutbox(({ items }) => items);
  const messages = query.data?.items;

  const rows = useMemo(
    () =>
      buildThreadRows(
        messages ?? [],
        outboxItems.filter((item) => item.partner_id === partnerId),
        currentUserId,
      ),
    [messages, outboxItems, partnerId, currentUserId],
  );

  useEffect(() => {
    if (!isActive) return undefined;
    useActiveThread.setState({ partnerId });
    return () => useActiveThread.setState({ partnerId: null });
  }, [isActive, partnerId]);

  // A reconnect refetches `messages`, which repeats a receipt that was lost.
  useEffect(() => {
    const lastReceived = messages?.findLast((message) => message.sender_id === partnerId);
    if (isActive && lastReceived && !lastReceived.read_at) {
      realtime.emitEvent("message:read", { partner_id: partnerId, number: lastReceived.number });
    }
  }, [isActive, messages, partnerId]);

  return { query, rows, olderPage, hasOlderMessages: messages?.[0]?.number > 1 };
}
