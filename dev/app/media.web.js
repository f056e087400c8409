import { deviceMedia } from "../../src/services/media";

const WIDTH = 480;
const HEIGHT = 640;
const FRAME_INTERVAL = 66;

function drawFrame(context, background) {
  context.fillStyle = background;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  ["#f0b64f", "#5cc4b0"].forEach((color, index) => {
    const angle = Date.now() / 900 + index * Math.PI;
    context.fillStyle = color;
    context.beginPath();
    context.arc(WIDTH / 2 + 55 * Math.cos(angle), 290 + 55 * Math.sin(angle), 70, 0, 2 * Math.PI);
    context.fill();
  });
  Object.assign(context, { fillStyle: "white", font: "28px sans-serif", textAlign: "center" });
  context.fillText(new Date().toLocaleTimeString(), WIDTH / 2, 470);
}

function createTestVideoTrack() {
  const canvas = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext("2d");
  const background = `hsl(${Math.random() * 360} 45% 25%)`;
  const [track] = canvas.captureStream().getVideoTracks();
  const timer = setInterval(() => {
    if (track.readyState === "ended") clearInterval(timer);
    else drawFrame(context, background);
  }, FRAME_INTERVAL);
  return track;
}

const createSilentAudioTrack = () =>
  new AudioContext().createMediaStreamDestination().stream.getAudioTracks()[0];

/** deviceMedia, with a generated test stream on a computer that has no camera. */
export const devMedia = {
  ...deviceMedia,
  async openStream() {
    const result = await deviceMedia.openStream();
    if (!["no_camera", "no_devices"].includes(result.failure)) return result;
    const audioTrack = result.stream?.getAudioTracks()[0] ?? createSilentAudioTrack();
    return { stream: new MediaStream([createTestVideoTrack(), audioTrack]) };
  },
};
