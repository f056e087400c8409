import { EventEmitter } from "node:events";
import { startCall } from "../../../src/call/callMachine";

function createFakeConnection() {
  const emitter = new EventEmitter();
  const connection = {
    connectionState: "new",
    signalingState: "stable",
    remoteDescription: null,
    addEventListener: (event, listener) => emitter.on(event, listener),
    addTrack: jest.fn(),
    addTransceiver: jest.fn(),
    addIceCandidate: jest.fn(),
    restartIce: jest.fn(),
    close: jest.fn(),
    getStats: jest.fn(async () => new Map()),
    createOffer: async () => ({ type: "offer", sdp: "" }),
    createAnswer: async () => ({ type: "answer", sdp: "" }),
    async setLocalDescription({ type }) {
      connection.signalingState = type === "offer" ? "have-local-offer" : "stable";
    },
    async setRemoteDescription(description) {
      connection.remoteDescription = description;
    },
    changeState(connectionState) {
      connection.connectionState = connectionState;
      emitter.emit("connectionstatechange");
    },
  };
  return connection;
}

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts the call machine in seat "self" on a fake socket and fake peer connections. */
export function startFakeCall({ role, partnerSeat = "partner", trackKinds = ["audio", "video"] }) {
  const socket = new EventEmitter();
  const harness = {
    state: null,
    connections: [],
    sentSignals: [],
    receiveEvent(event, payload) {
      socket.emit(event, payload);
      return flushPromises();
    },
    receiveSignal: (signal, from = "partner") =>
      harness.receiveEvent("call:signal", { from, to: "self", signal }),
    countSignals: (type) => harness.sentSignals.filter((signal) => signal.type === type).length,
  };

  harness.call = startCall({
    meeting: { id: "meeting", role, room_name: "room" },
    seat: "self",
    stream: { getTracks: () => trackKinds.map((kind) => ({ kind })) },
    status: { microphone: true, camera: true, paused: false },
    signaling: {
      addListener(event, listener) {
        socket.on(event, listener);
        return () => socket.off(event, listener);
      },
      emitEvent(event, { signal }) {
        if (event === "call:signal") harness.sentSignals.push(signal);
      },
      emitWithAck: async () => ({ partner_seat: partnerSeat, ice: {} }),
    },
    createConnection() {
      harness.connections.push(createFakeConnection());
      return harness.connections.at(-1);
    },
    onChange(state) {
      harness.state = state;
    },
  });
  return harness;
}

export async function startLiveCall(role) {
  const harness = startFakeCall({ role });
  await flushPromises();
  await harness.receiveSignal({ type: role === "host" ? "answer" : "offer", attempt: 1, sdp: "" });
  harness.connections[0].changeState("connected");
  return harness;
}
