import { SECOND } from "@twonoons/common";
import { createReconnectingPeer } from "./reconnectingPeer";

const HEARTBEAT_INTERVAL = 15 * SECOND;
const QUALITY_CHECK_INTERVAL = 3 * SECOND;

const NO_PARTNER_STATE = {
  remoteStream: null,
  partnerStatus: { microphone: true, camera: true, paused: false },
  hasPoorQuality: false,
};

export const INITIAL_CALL_STATE = { ...NO_PARTNER_STATE, phase: "joining", endReason: null };

/**
 * Joins the room of `meeting` and reports each state change to `onChange`. The phases are:
 *
 *   joining -> waiting <-> connecting -> live <-> reconnecting; any phase -> ended
 *
 * `seat` identifies this device in the room. Media does not depend on the `signaling` socket, so
 * a socket disconnect does not change the phase.
 */
export function startCall({
  meeting,
  seat,
  signaling,
  createConnection,
  stream,
  status,
  onChange,
}) {
  const staleSeats = new Set();
  const queuedEvents = [];
  let state = INITIAL_CALL_STATE;
  let iceConfiguration = null;
  let peer = null;
  let partnerSeat = null;

  const hasEnded = () => state.phase === "ended";
  const sendSignal = (signal) => signaling.emitEvent("call:signal", { to: partnerSeat, signal });
  const sendStatus = () => sendSignal({ type: "status", ...status });

  function updateState(changes) {
    if (hasEnded()) return;
    state = { ...state, ...changes };
    onChange(state);
  }

  function disconnectPartner(changes) {
    peer?.close();
    peer = null;
    partnerSeat = null;
    updateState({ ...NO_PARTNER_STATE, ...changes });
  }

  function connectPartner(nextSeat) {
    if (staleSeats.has(nextSeat)) return;
    if (nextSeat !== partnerSeat) {
      if (partnerSeat) staleSeats.add(partnerSeat);
      disconnectPartner({ phase: "connecting" });
      partnerSeat = nextSeat;
      peer = createReconnectingPeer({
        isHost: meeting.role === "host",
        // "max-bundle" gathers candidates and allocates a relay once, not once per track.
        createConnection: () =>
          createConnection({ ...iceConfiguration, bundlePolicy: "max-bundle" }),
        getStream: () => stream,
        sendSignal,
        onChange: updateState,
      });
    }
    sendStatus();
  }

  /** A null `partner_seat` is ignored while media flows: only the partner's socket is down. */
  function applyPresence({ partner_seat }) {
    if (hasEnded()) return;
    if (partner_seat) connectPartner(partner_seat);
    else if (!peer?.isConnected()) disconnectPartner({ phase: "waiting" });
  }

  async function joinRoom() {
    const resume = iceConfiguration !== null;
    try {
      const response = await signaling.emitWithAck("call:join", {
        meeting_id: meeting.id,
        seat,
        resume,
      });
      iceConfiguration = response.ice;
      applyPresence(response);
      for (const { event, payload } of queuedEvents.splice(0)) handleEvent(event, payload);
    } catch (error) {
      if (!resume || !error.isPassing) endCall(error.code);
    }
  }

  async function sendHeartbeat() {
    try {
      applyPresence(await signaling.emitWithAck("call:stay", {}));
    } catch (error) {
      if (!error.isPassing && !hasEnded()) joinRoom();
    }
  }

  async function checkQuality() {
    // getStats rejects if the connection closes during the measurement.
    const hasPoorQuality =
      Boolean(peer?.isConnected()) && (await peer.hasPoorQuality().catch(() => false));
    if (hasPoorQuality !== state.hasPoorQuality) updateState({ hasPoorQuality });
  }

  const eventHandlers = {
    connect: joinRoom,
    "call:joined": (payload) => connectPartner(payload.seat),
    "call:left"(payload) {
      if (!payload.for_good) return;
      staleSeats.add(payload.seat);
      if (payload.seat === partnerSeat) disconnectPartner({ phase: "waiting" });
    },
    "call:signal"({ from, to, signal }) {
      if (to !== seat || staleSeats.has(from)) return;
      if (from !== partnerSeat) connectPartner(from);
      if (signal.type === "status") updateState({ partnerStatus: signal });
      else peer.handleSignal(signal);
    },
    "call:replaced"(payload) {
      if (payload.seat !== seat) endCall("seat_taken");
    },
    "call:closed"({ room_name }) {
      if (room_name === meeting.room_name) endCall("call_over");
    },
  };

  /** Room events can arrive before the "call:join" acknowledgement, and are queued until then. */
  function handleEvent(event, payload) {
    if (hasEnded()) return;
    if (iceConfiguration) eventHandlers[event](payload);
    else queuedEvents.push({ event, payload });
  }

  const unsubscribers = Object.keys(eventHandlers).map((event) =>
    signaling.addListener(event, (payload) => handleEvent(event, payload)),
  );
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL);
  const qualityTimer = setInterval(checkQuality, QUALITY_CHECK_INTERVAL);

  function endCall(endReason) {
    if (hasEnded()) return;
    clearInterval(heartbeatTimer);
    clearInterval(qualityTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
    signaling.emitEvent("call:leave", {});
    disconnectPartner({ phase: "ended", endReason });
  }

  joinRoom();

  return {
    leaveCall: () => endCall("hang_up"),
    setStatus(nextStatus) {
      status = nextStatus;
      if (peer) sendStatus();
    },
    setStream(nextStream) {
      stream = nextStream;
      peer?.replaceVideoTrack(stream.getVideoTracks()[0]);
    },
  };
}
