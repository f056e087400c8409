const FRONT_CAMERA = { facingMode: "user" };

const requestStream = (constraints) =>
  navigator.mediaDevices.getUserMedia(constraints).then(
    (stream) => ({ stream }),
    (error) => ({ isDenied: error.name === "NotAllowedError" }),
  );

export const deviceMedia = {
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state === "granted";
  },

  /** getUserMedia rejects if either device fails, so each is then requested separately. */
  async openStream() {
    const combined = await requestStream({ audio: true, video: FRONT_CAMERA });
    if (combined.stream) return combined;

    const audio = await requestStream({ audio: true });
    if (audio.stream)
      return { ...audio, failure: combined.isDenied ? "camera_denied" : "no_camera" };

    const video = await requestStream({ video: FRONT_CAMERA });
    if (video.stream)
      return { ...video, failure: audio.isDenied ? "microphone_denied" : "no_microphone" };
    return { failure: audio.isDenied ? "both_denied" : "no_devices" };
  },

  /** Mobile browsers open one camera at a time, so the current track is stopped first. */
  async switchCamera(stream, facingMode) {
    stream.getVideoTracks()[0].stop();
    const cameraStream = await navigator.mediaDevices.getUserMedia({ video: { facingMode } });
    const [track] = cameraStream.getTracks();
    return {
      stream: new MediaStream([...stream.getAudioTracks(), track]),
      facingMode: track.getSettings().facingMode ?? "user",
    };
  },

  releaseStream(stream) {
    for (const track of stream.getTracks()) track.stop();
  },

  createConnection: (configuration) => new RTCPeerConnection(configuration),

  // The browser controls audio routing.
  startAudioSession() {},
};
