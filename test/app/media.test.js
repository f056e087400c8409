import { NativeModules } from "react-native";
import InCallManager from "react-native-incall-manager";
import { deviceMedia } from "../../src/services/media";
import { mockMediaDevices } from "./support/mediaDevices";

const { WebRTCModule } = NativeModules;

beforeEach(() => {
  jest.clearAllMocks();
  mockMediaDevices();
});

test.each([
  { devices: {}, expectedKinds: ["audio", "video"], expectedFailure: undefined },
  {
    devices: { granted: ["microphone"] },
    expectedKinds: ["audio"],
    expectedFailure: "camera_denied",
  },
  {
    devices: { granted: ["camera"] },
    expectedKinds: ["video"],
    expectedFailure: "microphone_denied",
  },
  { devices: { granted: [] }, expectedKinds: undefined, expectedFailure: "both_denied" },
  { devices: { isCameraBusy: true }, expectedKinds: ["audio"], expectedFailure: "no_camera" },
])(
  "openStream reports $expectedFailure for $devices",
  async ({ devices, expectedKinds, expectedFailure }) => {
    mockMediaDevices(devices);

    const { stream, failure } = await deviceMedia.openStream();

    expect(stream?.getTracks().map(({ kind }) => kind)).toEqual(expectedKinds);
    expect(failure).toBe(expectedFailure);
  },
);

test("releaseStream releases both native tracks", async () => {
  const { stream } = await deviceMedia.openStream();

  deviceMedia.releaseStream(stream);

  expect(WebRTCModule.mediaStreamTrackRelease.mock.calls).toEqual([["audio"], ["video"]]);
});

test("switchCamera applies the facing mode to the video track", async () => {
  const { stream } = await deviceMedia.openStream();

  await deviceMedia.switchCamera(stream, "environment");

  expect(WebRTCModule.mediaStreamTrackApplyConstraints).toHaveBeenCalledWith(
    "video",
    expect.objectContaining({ facingMode: "environment" }),
  );
});

test("an audio session that is stopped immediately stops after it has started", async () => {
  const stopAudioSession = deviceMedia.startAudioSession();

  stopAudioSession();
  await new Promise((resolve) => InCallManager.stop.mockImplementation(resolve));

  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" });
});
