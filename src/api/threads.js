// A thread's cache holds messages with consecutive `number` values, ending at the latest message.
import { callApi } from "./client";
import { queryClient } from "./queryClient";

export const getThreadKey = (partnerId) => ["messages", { partner_id: partnerId }];

const getCachedMessages = (partnerId) => queryClient.getQueryData(getThreadKey(partnerId))?.items;
const setCachedMessages = (partnerId, items) =>
  queryClient.setQueryData(getThreadKey(partnerId), { items });

/** Merges by `number`, preferring `newerMessages`, and drops everything before the last gap. */
function mergeMessages(olderMessages, newerMessages) {
  const messagesByNumber = new Map(
    [...olderMessages, ...newerMessages].map((message) => [message.number, message]),
  );
  const messages = [...messagesByNumber.values()].sort((a, b) => a.number - b.number);
  const gapIndex = messages.findLastIndex(
    ({ number }, index) => index > 0 && number - messages[index - 1].number > 1,
  );
  return messages.slice(Math.max(gapIndex, 0));
}

export async function fetchLatestMessages(partnerId) {
  const { items } = await callApi("messages", { partner_id: partnerId });
  return { items: mergeMessages(getCachedMessages(partnerId) ?? [], items) };
}

export async function fetchOlderMessages(partnerId) {
  const before = getCachedMessages(partnerId)[0].number;
  const { items } = await callApi("messages", { partner_id: partnerId, before });
  setCachedMessages(partnerId, mergeMessages(items, getCachedMessages(partnerId)));
}

/** Appends `message` to the cached thread, or refetches the thread if that would leave a gap. */
export async function appendMessage(partnerId, message) {
  const messages = getCachedMessages(partnerId);
  const expectedNumber = (messages?.at(-1)?.number ?? 0) + 1;
  if (messages && message.number === expectedNumber) {
    setCachedMessages(partnerId, [...messages, message]);
  } else if (message.number >= expectedNumber) {
    // invalidateQueries does not restart an initial fetch, whose response may predate `message`.
    await queryClient.cancelQueries({ queryKey: getThreadKey(partnerId) });
    await queryClient.invalidateQueries({ queryKey: getThreadKey(partnerId) });
  }
}

export function applyReadReceipt(partnerId, { sender_id, number, read_at }) {
  const messages = getCachedMessages(partnerId);
  if (!messages) return;
  const isNewlyRead = (message) =>
    message.sender_id === sender_id && message.number <= number && !message.read_at;
  setCachedMessages(
    partnerId,
    messages.map((message) => (isNewlyRead(message) ? { ...message, read_at } : message)),
  );
}
