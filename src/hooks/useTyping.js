import { SECOND } from "@twonoons/common";
import { useEffect, useRef, useState } from "react";
import { realtime } from "../api/socket";
import { useSocketEvent } from "./useSocketEvent";

const EMIT_INTERVAL = 3 * SECOND;
const DISPLAY_TIMEOUT = 5 * SECOND;

/** Returns true while `partnerId` is typing. */
export function useIsPartnerTyping(partnerId) {
  const [lastEventAt, setLastEventAt] = useState(null);

  useSocketEvent("message:typing", ({ partner_id }) => {
    if (partner_id === partnerId) setLastEventAt(Date.now());
  });
  useSocketEvent("message:new", ({ message }) => {
    if (message.sender_id === partnerId) setLastEventAt(null);
  });

  useEffect(() => {
    const timer = setTimeout(() => setLastEventAt(null), DISPLAY_TIMEOUT);
    return () => clearTimeout(timer);
  }, [lastEventAt]);

  return lastEventAt !== null;
}

/** Returns a function that sends "message:typing" to `partnerId`, throttled to EMIT_INTERVAL. */
export function useTypingEmitter(partnerId) {
  const lastEmitAtRef = useRef(0);
  return function emitTyping() {
    if (Date.now() - lastEmitAtRef.current < EMIT_INTERVAL) return;
    lastEmitAtRef.current = Date.now();
    realtime.emitEvent("message:typing", { partner_id: partnerId });
  };
}
