import { useEffect } from "react";
import { BOOKING_QUERIES, REVIEW_QUERIES } from "../api/mutations";
import { invalidateQueries, queryClient } from "../api/queryClient";
import { openSocket } from "../api/socket";
import { appendMessage, applyReadReceipt } from "../api/threads";
import { useCurrentUser } from "../context/CurrentUserContext";
import { outbox } from "../store/outbox";
import { useSocketEvent } from "./useSocketEvent";

const CONVERSATION_QUERIES = ["conversations", "badges", "notifications"];

/** Keeps the socket open and applies its events to the query cache. */
export function useRealtimeSync() {
  const currentUser = useCurrentUser();
  useEffect(() => openSocket(), []);

  // Events are not replayed, so everything is refetched after a reconnect.
  useSocketEvent("connect", () => {
    queryClient.invalidateQueries();
    outbox.flushMessages();
  });

  useSocketEvent("meeting:update", () => invalidateQueries(BOOKING_QUERIES));

  useSocketEvent("message:new", ({ recipient_id, message }) => {
    const isOwnMessage = message.sender_id === currentUser.id;
    appendMessage(isOwnMessage ? recipient_id : message.sender_id, message);
    invalidateQueries(CONVERSATION_QUERIES);
  });

  useSocketEvent("message:read", (receipt) => {
    const isOwnReceipt = receipt.reader_id === currentUser.id;
    applyReadReceipt(isOwnReceipt ? receipt.sender_id : receipt.reader_id, receipt);
    if (isOwnReceipt) invalidateQueries(CONVERSATION_QUERIES);
  });

  useSocketEvent("notification:new", ({ notification }) => {
    invalidateQueries(["notifications", "badges"]);
    if (notification.kind.startsWith("review")) invalidateQueries(REVIEW_QUERIES);
  });
}
