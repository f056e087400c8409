import { createHmac } from "node:crypto";
import { SECOND } from "@twonoons/common";

/**
 * Gives `ice(seat, validFor)`: the RTCConfiguration for the operator's coturn, with credentials in
 * its shared-secret scheme. By default every call is relayed, so partners never learn each other's
 * network address.
 */
export const relayIce =
  ({ TURN_URLS, TURN_SECRET, CALL_ROUTE }) =>
  (seat, validFor) => {
    const username = `${Math.ceil((Date.now() + validFor) / SECOND)}:${seat}`;
    const credential = createHmac("sha1", TURN_SECRET).update(username).digest("base64");
    return {
      iceServers: [{ urls: TURN_URLS, username, credential }],
      iceTransportPolicy: CALL_ROUTE,
    };
  };
