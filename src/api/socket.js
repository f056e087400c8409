import { Refusal, SECOND, serverEvents } from "@twonoons/common";
import { AppState } from "react-native";
import { io } from "socket.io-client";
import { getServerUrl, setServerReachable, useConnection } from "./connection";
import { runWithAccessToken } from "./credentials";
import { REQUEST_TIMEOUT } from "./http";

const CONNECT_TIMEOUT = 8 * SECOND;
const MIN_RECONNECT_DELAY = 300;
const MAX_RECONNECT_DELAY = 8 * SECOND;

const listenersByEvent = new Map();
let activeSocket = null;
let pendingHandshake = null;

function notifyListeners(event, payload) {
  for (const listener of [...(listenersByEvent.get(event) ?? [])]) listener(payload);
}

/** Never emits while disconnected, because Socket.IO would buffer the event and send it later. */
export const realtime = {
  /** Subscribes to a server event or to "connect". Returns an unsubscribe function. */
  addListener(event, listener) {
    if (!listenersByEvent.has(event)) listenersByEvent.set(event, new Set());
    listenersByEvent.get(event).add(listener);
    return () => {
      listenersByEvent.get(event).delete(listener);
    };
  },

  /** Emits `event` with at-most-once delivery. */
  emitEvent(event, input) {
    if (activeSocket?.connected) activeSocket.emit(event, input);
  },

  /** Emits `event` and resolves with the acknowledgement's data, or rejects with a Refusal. */
  async emitWithAck(event, input) {
    await pendingHandshake;
    if (!activeSocket?.connected) throw new Refusal("offline");
    const { data, error } = await activeSocket
      .timeout(REQUEST_TIMEOUT)
      .emitWithAck(event, input)
      .catch(() => ({ error: { code: "timed_out" } }));
    if (error) throw new Refusal(error.code, error.details);
    return data;
  },
};

const performHandshake = (socket, accessToken) =>
  new Promise((resolve, reject) => {
    if (activeSocket !== socket) throw new Refusal("offline");
    socket.off("connect").once("connect", resolve);
    socket
      .off("connect_error")
      .once("connect_error", ({ data }) => reject(new Refusal(data?.code ?? "offline")));
    // A rejected handshake emits "close" just before "connect_error", whose error must win.
    socket.io.once("close", () => setTimeout(() => reject(new Refusal("offline"))));
    socket.auth = { token: accessToken };
    socket.connect();
  });

/**
 * Opens the socket and returns a function that closes it. Socket.IO does not retry a rejected
 * handshake, so reconnection is implemented here, where an expired token can be refreshed first.
 */
export function openSocket() {
  const socket = io(getServerUrl(), {
    transports: ["websocket"],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT,
  });
  let reconnectTimer;
  let failureCount = 0;
  let isConnecting = false;
  activeSocket = socket;

  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (activeSocket !== socket) return;
    const backoff = Math.min(MAX_RECONNECT_DELAY, MIN_RECONNECT_DELAY * 2 ** failureCount);
    const jitter = 0.5 + Math.random() / 2;
    failureCount += 1;
    reconnectTimer = setTimeout(ensureConnected, backoff * jitter);
  }

  async function connectSocket() {
    isConnecting = true;
    try {
      await runWithAccessToken((accessToken) => performHandshake(socket, accessToken));
      failureCount = 0;
      setServerReachable(true);
      notifyListeners("connect");
    } catch (error) {
      if (activeSocket === socket && error.code === "offline") setServerReachable(false);
      scheduleReconnect();
    } finally {
      isConnecting = false;
    }
  }

  function ensureConnected() {
    if (!socket.connected && !isConnecting) pendingHandshake = connectSocket();
  }

  socket.on("disconnect", scheduleReconnect);
  socket.onAny((event, payload) => {
    // Unknown events come from a newer server version and are ignored.
    const result = serverEvents[event]?.safeParse(payload);
    if (result?.success) notifyListeners(event, result.data);
  });

  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") ensureConnected();
  });
  const unsubscribeNetwork = useConnection.subscribe(({ hasNetwork }, previousState) => {
    if (hasNetwork === previousState.hasNetwork) return;
    failureCount = 0;
    if (hasNetwork) ensureConnected();
    else socket.disconnect();
  });
  ensureConnected();

  return () => {
    activeSocket = null;
    clearTimeout(reconnectTimer);
    appStateSubscription.remove();
    unsubscribeNetwork();
    socket.disconnect();
  };
}
