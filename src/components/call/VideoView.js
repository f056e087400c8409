import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";

/** Fills its parent with `stream`. `isOverlay` draws it above other video views on Android. */
export default function VideoView({ stream, label, fit = "cover", isMirrored, isOverlay }) {
  return (
    <RTCView
      accessible
      aria-label={label}
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={Boolean(isMirrored)}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
