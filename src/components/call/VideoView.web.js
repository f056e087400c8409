import { useEffect, useRef } from "react";

const VIDEO_STYLE = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
};

export default function VideoView({ stream, label, fit = "cover", isLocal, isMirrored }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      autoPlay
      playsInline
      muted={isLocal}
      style={{ ...VIDEO_STYLE, objectFit: fit, transform: isMirrored ? "scaleX(-1)" : "none" }}
    />
  );
}
