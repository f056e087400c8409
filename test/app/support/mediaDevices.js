import { NativeModules, PermissionsAndroid } from "react-native";

const { WebRTCModule } = NativeModules;

const ANDROID_PERMISSION_NAMES = {
  [PermissionsAndroid.PERMISSIONS.CAMERA]: "camera",
  [PermissionsAndroid.PERMISSIONS.RECORD_AUDIO]: "microphone",
};

/** Configures the mocked native module with the `granted` permissions and the camera's state. */
export function mockMediaDevices({
  granted = ["camera", "microphone"],
  isCameraBusy = false,
} = {}) {
  const isGrantedOnAndroid = async (permission) =>
    granted.includes(ANDROID_PERMISSION_NAMES[permission]);
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(isGrantedOnAndroid);
  jest
    .spyOn(PermissionsAndroid, "request")
    .mockImplementation(async (permission) =>
      (await isGrantedOnAndroid(permission)) ? "granted" : "denied",
    );
  WebRTCModule.checkPermission.mockImplementation(async (name) =>
    granted.includes(name) ? "granted" : "denied",
  );
  WebRTCModule.requestPermission.mockImplementation(async (name) => granted.includes(name));

  WebRTCModule.getUserMedia.mockImplementation((constraints, onSuccess, onFailure) => {
    if (constraints.video && isCameraBusy) return onFailure("DOMException", "NotReadableError");
    const kinds = ["audio", "video"].filter((kind) => constraints[kind]);
    return onSuccess(
      "stream",
      kinds.map((kind) => ({ id: kind, kind, enabled: true, readyState: "live" })),
    );
  });
}
