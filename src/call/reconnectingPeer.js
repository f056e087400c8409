import { SECOND } from "@twonoons/common";
import { createPeer } from "./peer";

const FIRST_RETRY_DELAY = 1.5 * SECOND;
const RETRY_INTERVAL = 8 * SECOND;

/**
 * Keeps a peer connection to one remote device alive. Only the host creates offers, which rules
 * out offer collisions. Retries alternate between an ICE restart and a new RTCPeerConnection.
 * Each connection has an `attempt` number, and signals with another number are dropped.
 */
export function createReconnectingPeer({
  isHost,
  createConnection,
  getStream,
  sendSignal,
  onChange,
}) {
  let peer = null;
  let currentAttempt = 0;
  let retryCount = 0;
  let retryTimer = null;
  let wasConnected = false;

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry(delay) {
    cancelRetry();
    retryTimer = setTimeout(() => {
      retryTimer = null;
      if (!peer?.isConnected()) retryConnection();
    }, delay);
  }

  function handleStateChange(connectionState) {
    if (connectionState === "connected") {
      cancelRetry();
      retryCount = 0;
      wasConnected = true;
      onChange({ phase: "live" });
    } else if (connectionState === "disconnected" || connectionState === "failed") {
      if (wasConnected && !peer.isConnected()) onChange({ phase: "reconnecting" });
      if (retryTimer === null) scheduleRetry(FIRST_RETRY_DELAY);
    }
  }

  function startAttempt(attempt) {
    peer?.close();
    currentAttempt = attempt;
    peer = createPeer({
      connection: createConnection(),
      stream: getStream(),
      isHost,
      sendSignal: (signal) => sendSignal({ ...signal, attempt }),
      onRemoteStream: (remoteStream) => onChange({ remoteStream }),
      onStateChange: handleStateChange,
    });
    if (wasConnected) onChange({ phase: "reconnecting" });
    if (isHost) peer.sendOffer();
  }

  function retryConnection() {
    retryCount += 1;
    if (!isHost) sendSignal({ type: "repair", attempt: currentAttempt });
    else if (retryCount % 2 === 1) peer.restartIce();
    else startAttempt(currentAttempt + 1);
    scheduleRetry(RETRY_INTERVAL);
  }

  if (isHost) startAttempt(1);
  scheduleRetry(RETRY_INTERVAL);

  return {
    handleSignal(signal) {
      if (!isHost && signal.attempt > currentAttempt) startAttempt(signal.attempt);
      if (!peer || signal.attempt !== currentAttempt) return;
      if (signal.type !== "repair") peer.handleSignal(signal);
      else if (retryTimer === null) retryConnection();
    },
    isConnected: () => Boolean(peer?.isConnected()),
    hasPoorQuality: () => peer.hasPoorQuality(),
    replaceVideoTrack: (track) => peer?.replaceVideoTrack(track),
    close() {
      cancelRetry();
      peer?.close();
    },
  };
}
