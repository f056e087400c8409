import { createTaskQueue } from "../utils/taskQueue";

const MAX_ROUND_TRIP_SECONDS = 0.6;
const MAX_PACKET_LOSS_RATIO = 0.08;

const sumField = (reports, name) => reports.reduce((sum, report) => sum + (report[name] ?? 0), 0);

/** Wraps one RTCPeerConnection and serializes its signaling operations. */
export function createPeer({
  connection,
  stream,
  isHost,
  sendSignal,
  onRemoteStream,
  onStateChange,
}) {
  const pendingCandidates = [];
  const enqueueTask = createTaskQueue();
  let packetTotals = { lost: 0, received: 0 };
  let isClosed = false;

  function addListener(eventName, listener) {
    connection.addEventListener(eventName, (event) => {
      if (!isClosed) listener(event);
    });
  }

  function enqueueOperation(operation) {
    enqueueTask(async () => {
      try {
        if (!isClosed) await operation();
      } catch {
        if (!isClosed) onStateChange("failed");
      }
    });
  }

  async function sendDescription(description) {
    await connection.setLocalDescription(description);
    if (!isClosed) sendSignal({ type: description.type, sdp: description.sdp });
  }

  async function applySignal({ type, sdp, candidate }) {
    if (type === "candidate") {
      pendingCandidates.push(candidate);
    } else if (type === "offer" || connection.signalingState === "have-local-offer") {
      await connection.setRemoteDescription({ type, sdp });
    }
    if (connection.remoteDescription) {
      // addIceCandidate rejects candidates from before an ICE restart. The others still apply.
      await Promise.allSettled(
        pendingCandidates.splice(0).map((pending) => connection.addIceCandidate(pending)),
      );
    }
    if (type === "offer") await sendDescription(await connection.createAnswer());
  }

  const sendOffer = () =>
    enqueueOperation(async () => sendDescription(await connection.createOffer()));

  for (const kind of ["audio", "video"]) {
    const localTrack = stream.getTracks().find((track) => track.kind === kind);
    if (localTrack) connection.addTrack(localTrack, stream);
    else if (isHost) connection.addTransceiver(kind, { direction: "recvonly" });
  }
  addListener("track", ({ streams }) => onRemoteStream(streams[0]));
  addListener("connectionstatechange", () => onStateChange(connection.connectionState));
  addListener("icecandidate", ({ candidate }) => {
    if (candidate) sendSignal({ type: "candidate", candidate: candidate.toJSON() });
  });

  return {
    sendOffer,
    handleSignal: (signal) => enqueueOperation(() => applySignal(signal)),
    isConnected: () => connection.connectionState === "connected",

    restartIce() {
      connection.restartIce();
      sendOffer();
    },

    replaceVideoTrack(track) {
      const videoSender = connection.getSenders().find((sender) => sender.track?.kind === "video");
      if (videoSender && videoSender.track !== track)
        enqueueOperation(() => videoSender.replaceTrack(track));
    },

    /** Returns true if latency, or packet loss since the previous call, exceeds its limit. */
    async hasPoorQuality() {
      const reports = [...(await connection.getStats()).values()];
      const inboundReports = reports.filter((report) => report.type === "inbound-rtp");
      const previousTotals = packetTotals;
      packetTotals = {
        lost: sumField(inboundReports, "packetsLost"),
        received: sumField(inboundReports, "packetsReceived"),
      };

      const lostCount = packetTotals.lost - previousTotals.lost;
      const receivedCount = packetTotals.received - previousTotals.received;
      const hasHighLatency = reports.some(
        (report) => report.nominated && report.currentRoundTripTime > MAX_ROUND_TRIP_SECONDS,
      );
      return hasHighLatency || lostCount > MAX_PACKET_LOSS_RATIO * receivedCount;
    },

    close() {
      isClosed = true;
      connection.close();
    },
  };
}
