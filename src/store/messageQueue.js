import { SECOND } from "@twonoons/common";

/**
 * Sends the `items` of `store` sequentially until each is acknowledged or rejected. The server
 * deduplicates by `client_id`, so resending after a lost acknowledgement is safe.
 */
export function createMessageQueue({
  store,
  uploadImage,
  sendMessage,
  onSent,
  retryDelay = 3 * SECOND,
}) {
  let isFlushing = false;
  let retryTimer;

  const getItems = () => store.getState().items;
  const findNextItem = () => getItems().find((item) => !item.error);

  function removeMessage(clientId) {
    store.setState({ items: getItems().filter((item) => item.client_id !== clientId) });
  }

  function updateItem(clientId, changes) {
    store.setState({
      items: getItems().map((item) =>
        item.client_id === clientId ? { ...item, ...changes } : item,
      ),
    });
  }

  /** Returns the milliseconds to wait before retrying, or 0 if the queue can continue. */
  async function sendItem({ photo, error: _previousError, ...draft }) {
    try {
      if (photo && !draft.image_key) {
        draft.image_key = (await uploadImage(photo)).storage_key;
        updateItem(draft.client_id, { image_key: draft.image_key });
      }
      onSent(draft.partner_id, await sendMessage(draft));
      removeMessage(draft.client_id);
    } catch (error) {
      if (error.code === "rate_limited") return error.details.seconds * SECOND;
      if (error.isPassing) return retryDelay;
      updateItem(draft.client_id, { error: { code: error.code, details: error.details } });
    }
    return 0;
  }

  async function flushMessages() {
    if (isFlushing) return;
    clearTimeout(retryTimer);
    isFlushing = true;
    let delay = 0;
    while (delay === 0 && findNextItem()) delay = await sendItem(findNextItem());
    isFlushing = false;
    if (delay > 0) retryTimer = setTimeout(flushMessages, delay);
  }

  return {
    flushMessages,
    removeMessage,
    enqueueMessage(item) {
      store.setState({ items: [...getItems(), item] });
      flushMessages();
    },
    retryMessage(clientId) {
      updateItem(clientId, { error: undefined });
      flushMessages();
    },
  };
}
