import { PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import { mediaDevices, permissions, RTCPeerConnection } from "react-native-webrtc";

const ANDROID_12_API_LEVEL = 31;

const isGranted = async (name) => (await permissions.query({ name })) === "granted";

/** getUserMedia resolves if only one permission is denied, so the tracks identify the failure. */
async function detectFailure(stream) {
  if (stream.getAudioTracks().length === 0) return "microphone_denied";
  if (stream.getVideoTracks().length > 0) return undefined;
  return (await isGranted("camera")) ? "no_camera" : "camera_denied";
}

async function requestStream() {
  try {
    return await mediaDevices.getUserMedia({ audio: true, video: { facingMode: "user" } });
  } catch (error) {
    if (error.name === "SecurityError") throw error;
    return mediaDevices.getUserMedia({ audio: true });
  }
}

async function requestBluetoothPermission() {
  if (Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

/** Camera, microphone and WebRTC access. */
export const deviceMedia = {
  hasPermission: () => isGranted("microphone"),

  /** Returns `{ stream, failure }`. Both are set if `stream` lacks one of its tracks. */
  async openStream() {
    try {
      const stream = await requestStream();
      return { stream, failure: await detectFailure(stream) };
    } catch (error) {
      return { failure: error.name === "SecurityError" ? "both_denied" : "no_devices" };
    }
  },

  async switchCamera(stream, facingMode) {
    await stream.getVideoTracks()[0].applyConstraints({ facingMode });
    return { stream, facingMode };
  },

  releaseStream(stream) {
    for (const track of stream.getTracks()) track.stop();
    // track.stop() alone leaves the camera running.
    stream.release();
  },

  createConnection: (configuration) => new RTCPeerConnection(configuration),

  /** Routes audio to the speaker or a headset, not the earpiece. Returns a cleanup function. */
  startAudioSession() {
    const started = requestBluetoothPermission().then(() =>
      InCallManager.start({ media: "video" }),
    );
    return () => {
      started.then(() => InCallManager.stop());
    };
  },
};
