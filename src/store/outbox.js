import { randomUUID } from "expo-crypto";
import { getServerTime } from "../api/connection";
import { uploadPhoto } from "../api/photos";
import { realtime } from "../api/socket";
import { appendMessage } from "../api/threads";
import { createMessageQueue } from "./messageQueue";
import { createUserStore } from "./persistence";

export const useOutbox = createUserStore("outbox", { items: [] });

export const outbox = createMessageQueue({
  store: useOutbox,
  uploadImage: (photo) => uploadPhoto(photo, "messages"),
  sendMessage: (draft) => realtime.emitWithAck("message:send", draft),
  onSent: appendMessage,
});

/** Queues a message to `partnerId`. `content` holds a `body` or a local `photo`. */
export function queueMessage(partnerId, content) {
  outbox.enqueueMessage({
    client_id: randomUUID(),
    partner_id: partnerId,
    created_at: new Date(getServerTime()).toISOString(),
    ...content,
  });
}
