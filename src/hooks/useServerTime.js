import { MINUTE, SECOND } from "@twonoons/common";
import { useSyncExternalStore } from "react";
import { getServerTime } from "../api/connection";

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, SECOND / 2);
  return () => clearInterval(timer);
}

/** Returns the server time rounded down to `resolution` milliseconds, and re-renders on change. */
export function useServerTime(resolution = MINUTE) {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(getServerTime() / resolution) * resolution,
  );
}
