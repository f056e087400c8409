import { useEffect, useEffectEvent } from "react";
import { realtime } from "../api/socket";

/** Calls the latest `listener` for each socket `event` while the component is mounted. */
export function useSocketEvent(event, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => realtime.addListener(event, (payload) => handleEvent(payload)), [event]);
}
