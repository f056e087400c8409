import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useGuardedMutation } from "./useApiMutation";
import { useIsForeground } from "./useIsForeground";

function setTracksEnabled(tracks, isEnabled) {
  for (const track of tracks) track.enabled = isEnabled;
}

/**
 * Holds the camera and microphone while the component is mounted. They open automatically if
 * permission was granted earlier, and otherwise after `requestAccess()`.
 *
 * `permissionState` is "checking", "required" or "requested". `status` is sent to the partner.
 */
export function useLocalMedia({ microphone = true, camera = true } = {}) {
  const { media } = useServices();
  const isForeground = useIsForeground();
  const [permissionState, setPermissionState] = useState("checking");
  const [attemptCount, setAttemptCount] = useState(0);
  const [{ stream, failure, facingMode = "user" }, setCapture] = useState({});
  const [isMicrophoneOn, setIsMicrophoneOn] = useState(microphone);
  const [isCameraOn, setIsCameraOn] = useState(camera);
  const streamRef = useRef(null);

  const requestAccess = useCallback(() => {
    setCapture({});
    setPermissionState("requested");
    setAttemptCount((count) => count + 1);
  }, []);

  useEffect(() => {
    media
      .hasPermission()
      .then((isGranted) => (isGranted ? requestAccess() : setPermissionState("required")));
  }, [media, requestAccess]);

  useEffect(() => {
    if (attemptCount === 0) return undefined;
    let isCancelled = false;
    media.openStream().then((capture) => {
      if (isCancelled) {
        if (capture.stream) media.releaseStream(capture.stream);
        return;
      }
      streamRef.current = capture.stream;
      setCapture(capture);
    });
    return () => {
      isCancelled = true;
      if (streamRef.current) media.releaseStream(streamRef.current);
      streamRef.current = null;
    };
  }, [media, attemptCount]);

  const hasCamera = Boolean(stream?.getVideoTracks().length);
  const hasMicrophone = Boolean(stream?.getAudioTracks().length);
  const status = useMemo(
    () => ({
      microphone: hasMicrophone && isMicrophoneOn,
      camera: hasCamera && isCameraOn,
      paused: !isForeground,
    }),
    [hasMicrophone, isMicrophoneOn, hasCamera, isCameraOn, isForeground],
  );

  // A layout effect runs before a child's effect can add the tracks to a connection.
  useLayoutEffect(() => {
    if (!stream) return;
    setTracksEnabled(stream.getAudioTracks(), status.microphone);
    setTracksEnabled(stream.getVideoTracks(), status.camera && !status.paused);
  }, [stream, status]);

  const cameraSwitch = useGuardedMutation(async () => {
    const capture = await media.switchCamera(
      stream,
      facingMode === "user" ? "environment" : "user",
    );
    if (streamRef.current !== stream) {
      media.releaseStream(capture.stream);
      return;
    }
    streamRef.current = capture.stream;
    setCapture({ ...capture, failure });
  });

  return {
    permissionState,
    stream,
    failure,
    status,
    hasCamera,
    hasMicrophone,
    isMirrored: facingMode === "user",
    requestAccess,
    flipCamera: cameraSwitch.mutate,
    toggleMicrophone: () => setIsMicrophoneOn(!isMicrophoneOn),
    toggleCamera: () => setIsCameraOn(!isCameraOn),
  };
}
