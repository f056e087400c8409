import { MINUTE, msOf } from "@twonoons/common";

const MAX_GROUP_GAP = 5 * MINUTE;

const isSameGroup = (previous, next) =>
  previous.sender_id === next.sender_id &&
  msOf(next.created_at) - msOf(previous.created_at) < MAX_GROUP_GAP;

function getDeliveryStatus(message) {
  if (message.error) return "failed";
  if (!message.id) return "pending";
  return message.read_at ? "seen" : "sent";
}

/** Returns the list rows for a thread's `messages` followed by the user's unsent `outboxItems`. */
export function buildThreadRows(messages, outboxItems, currentUserId) {
  // After a lost acknowledgement, a message is both in the thread and in the outbox.
  const unsentMessages = outboxItems
    .filter((item) => !messages.some((message) => message.client_id === item.client_id))
    .map((item) => ({ ...item, sender_id: currentUserId }));
  const allMessages = [...messages, ...unsentMessages];
  const lastSentIndex = messages.findLastIndex((message) => message.sender_id === currentUserId);

  return allMessages.map((message, index) => {
    const nextMessage = allMessages[index + 1];
    const showsStatus = index === lastSentIndex || index >= messages.length;
    return {
      message,
      previousCreatedAt: allMessages[index - 1]?.created_at,
      isOwn: message.sender_id === currentUserId,
      endsGroup: !nextMessage || !isSameGroup(message, nextMessage),
      deliveryStatus: showsStatus ? getDeliveryStatus(message) : null,
    };
  });
}
